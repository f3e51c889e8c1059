import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { IconButton } from '../../components';

export function ScanPassButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ScanLine}
      label="Scan a pass"
      variant="primary"
      shape="square"
      onPress={() => navigation.navigate('ScanPass')}
    />
  );
}
