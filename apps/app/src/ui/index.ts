export { AboveKeyboard } from './above-keyboard';
export { AppProviders } from './app-providers';
export { type Action, Button, IconButton, ToolButton } from './button';
export { type Option, Segmented } from './choices';
export { ConfirmDialog, confirm } from './confirm-dialog';
export { type DataColumn, DataList } from './data-list';
export { CellInput } from './form/cell-input';
export { PickerInput, SegmentedInput, SelectInput, SwitchInput } from './form/choice-inputs';
export { DateInput } from './form/date-input';
export { FieldFrame } from './form/field-frame';
export { DateField, SegmentedField, SelectField, SwitchField, TextField } from './form/fields';
export { SearchField, TextInput } from './form/text-input';
export { Icon, type IconName } from './icon';
export { Column, Divider, FormRow, Row } from './layout';
export { FormSheet, useLeaveGuard } from './leave-guard';
export { ListRow, type RowContent } from './list-row';
export { Logo } from './logo';
export { LongList } from './long-list';
export { NavigationRail, type RailItem } from './navigation-rail';
export { goBack, Screen, ScreenStatus } from './screen';
export { Section, SummaryRow } from './section';
export { Sheet } from './sheet';
export { EmptyState, ErrorState, LoadingState } from './states';
export { Notice, StatusChip, type Tone } from './status';
export { Tabs } from './tabs';
export { Amount, Text } from './text';
export {
  type AppTheme,
  type ColorName,
  sizes,
  spacing,
  typography,
  useAppTheme,
  useIsRoomy,
  useIsShort,
  useIsWide,
} from './theme';
export { dismissToast, toast } from './toast';
export { Touchable } from './touchable';
