import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import { ActionMenuSheet, IconButton } from '../../../components';
import { MemberAvatar } from '../MemberAvatar';
import { MemberDetailsSheet } from './MemberDetailsSheet';

interface MemberHeaderActionsProps {
  member: Member;
  onCollect: () => void;
}

/** The edit button and the menu of less frequent actions. */
export function MemberHeaderActions({
  member,
  onCollect,
}: MemberHeaderActionsProps): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'details' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit member"
        onPress={() =>
          navigation.navigate('MemberForm', { memberId: member.id })
        }
      />
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenuSheet
        title={member.name}
        leading={<MemberAvatar member={member} />}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          {
            label: 'Personal details',
            description: 'E-mail, emergency contact and more',
            icon: IdCard,
            onPress: () => setOpenSheet('details'),
          },
          { label: 'Record a payment', icon: Wallet, onPress: onCollect },
        ]}
      />
      <MemberDetailsSheet
        member={member}
        isVisible={openSheet === 'details'}
        onClose={closeSheet}
      />
    </>
  );
}
