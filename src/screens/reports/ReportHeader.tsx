import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ExportKind } from '../../api';
import {
  Button,
  IconButton,
  OptionPickerSheet,
  Row,
  ScreenHeader,
  Text,
  Touchable,
  useIsNarrow,
} from '../../components';
import { colors, sizes } from '../../theme';
import { useBranchOptions } from '../branches/useBranchOptions';
import { ExportSheet } from './ExportSheet';
import { ALL_BRANCHES_LABEL, useBranchLabel } from './reportFilter';
import type { ReportFilterProps } from './reportFilter';

const ALL_BRANCHES = 'all';

interface ReportHeaderProps extends ReportFilterProps {
  title: string;
  isTopLevel?: boolean;
  /** The file that the export sheet opens on. */
  exportKind: ExportKind;
}

/** The header of a report, with its branch filter and its export. */
export function ReportHeader({
  title,
  isTopLevel,
  exportKind,
  filter,
  onChange,
}: ReportHeaderProps): ReactElement {
  const branchOptions = useBranchOptions();
  const branchLabel = useBranchLabel(filter.branchId);
  const isNarrow = useIsNarrow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const exportProps = {
    icon: Download,
    label: 'Export CSV',
    onPress: () => setIsExportOpen(true),
  };

  return (
    <>
      <ScreenHeader
        leading={isTopLevel ? 'drawer' : 'back'}
        title={branchLabel ? undefined : title}
        actions={
          isTopLevel && !isNarrow ? (
            <Button variant="secondary" size="small" {...exportProps} />
          ) : (
            <IconButton {...exportProps} />
          )
        }
      >
        {branchLabel && (
          <Touchable
            aria-label={`Change branch: ${branchLabel}`}
            onPress={() => setIsPickerOpen(true)}
            style={styles.switcher}
          >
            <Text
              variant={isTopLevel ? 'subtitle' : 'heading'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {title}
            </Text>
            <Row gap="xxs">
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                style={styles.branch}
              >
                {branchLabel}
              </Text>
              <ChevronDown size={sizes.iconSmall} color={colors.textMuted} />
            </Row>
          </Touchable>
        )}
      </ScreenHeader>
      <OptionPickerSheet
        title="Branch"
        isVisible={isPickerOpen}
        options={[
          { value: ALL_BRANCHES, label: ALL_BRANCHES_LABEL },
          ...branchOptions,
        ]}
        value={filter.branchId ?? ALL_BRANCHES}
        onSelect={id =>
          onChange({ branchId: id === ALL_BRANCHES ? undefined : id })
        }
        onClose={() => setIsPickerOpen(false)}
      />
      {isExportOpen && (
        <ExportSheet
          initialKind={exportKind}
          filter={filter}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  branch: { flexShrink: 1 },
});
