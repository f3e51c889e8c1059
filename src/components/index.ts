export { BrandMark } from './base/BrandMark';
export { DashedDivider, Divider } from './base/Divider';
export { Glow } from './base/Glow';
export { SplitRow } from './base/SplitRow';
export { Row, Stack } from './base/Stack';
export { Text } from './base/Text';
export { Touchable } from './base/Touchable';

export { MeterRow } from './charts/MeterRow';
export { MiniBars } from './charts/MiniBars';
export { ProgressBar, ProgressRing } from './charts/Progress';
export { Sparkline } from './charts/Sparkline';

export { ActionTile } from './controls/ActionTile';
export { Button } from './controls/Button';
export type { ButtonProps } from './controls/Button';
export { Chip, ChipRow } from './controls/Chip';
export { ChoiceGroup } from './controls/ChoiceGroup';
export { DayStrip } from './controls/DayStrip';
export { DebouncedSearchField } from './controls/DebouncedSearchField';
export { Fab } from './controls/Fab';
export { IconButton } from './controls/IconButton';
export type { Option } from './controls/Option';
export { RadioCard } from './controls/RadioCard';
export { SearchField } from './controls/SearchField';
export { SegmentedControl } from './controls/SegmentedControl';
export { SwitchRow } from './controls/SwitchRow';

export { Avatar } from './display/Avatar';
export { Banner } from './display/Banner';
export { Card, DataCard, HeroCard, PaperCard } from './display/Card';
export { Figure } from './display/Figure';
export { IconHalo, IconTile } from './display/IconTile';
export { KeyValueList, KeyValueRow } from './display/KeyValueRow';
export { ListGroup, ListRow } from './display/ListRow';
export type { ListRowProps } from './display/ListRow';
export { Pill } from './display/Pill';
export type { PillProps } from './display/Pill';
export { SectionLabel } from './display/SectionLabel';
export { StatsStrip } from './display/StatsStrip';

export { AmountField } from './forms/AmountField';
export { ChoiceField } from './forms/ChoiceField';
export { DateField, TimeField } from './forms/DateField';
export { Field, FieldError } from './forms/Field';
export { FieldRow } from './forms/FieldRow';
export { SelectField } from './forms/SelectField';
export { SwitchField } from './forms/SwitchField';
export {
  EmailField,
  MoneyField,
  NumberField,
  TextField,
} from './forms/TextField';
export { useDiscardGuard } from './forms/useDiscardGuard';

export { GreetingHeader } from './layout/GreetingHeader';
export {
  FormScreen,
  Screen,
  ScreenBannerContext,
  ScrollScreen,
} from './layout/Screen';
export { ScreenHeader } from './layout/ScreenHeader';
export { useIsNarrow } from './layout/useIsNarrow';

export { ActionMenuSheet } from './overlays/ActionMenuSheet';
export type { MenuAction } from './overlays/ActionMenuSheet';
export { ConfirmSheet } from './overlays/ConfirmSheet';
export { FormSheet } from './overlays/FormSheet';
export { OptionPickerSheet } from './overlays/OptionPickerSheet';
export { OverlayProvider } from './overlays/OverlayProvider';
export { Sheet } from './overlays/Sheet';
export type { SheetVisibilityProps } from './overlays/Sheet';
export { useToast } from './overlays/Toast';

export {
  EmptyState,
  NoResultsState,
  PermissionDeniedState,
} from './states/EmptyState';
export { ErrorDescriberContext, ErrorState } from './states/ErrorState';
export type { ErrorDescription } from './states/ErrorState';
export { convertQueryToList, QueryList } from './states/QueryList';
export type { ListState } from './states/QueryList';
export { QueryScreen } from './states/QueryScreen';
export { QueryView } from './states/QueryView';
export type { QueryState } from './states/QueryView';
export {
  CardsSkeleton,
  ListSkeleton,
  Skeleton,
  SkeletonBlock,
} from './states/Skeleton';
