export { Gradient } from './base/Gradient';
export { vibrate } from './base/haptics';
export { Icon, IconTile, Spinner, type IconName } from './base/Icon';
export { Column, Divider, Grid, Rail, Row, Spacer } from './base/Layout';
export { Logo } from './base/Logo';
export { Tap } from './base/Tap';
export { Text, type TextProps } from './base/Text';
export { useDigits } from './base/useDigits';

export { Button, LINK_PADDING, type Action, type ButtonProps } from './controls/Button';
export { Chip, ChipRail, ChipWrap, type Option } from './controls/Chip';
export { IconButton, type IconButtonProps } from './controls/IconButton';
export { Segments } from './controls/Segments';

export { Badge, CountBubble, StatusBadge, statusLooks, Tag, type BadgeProps } from './display/Badge';
export { Card } from './display/Card';
export { Collapsible } from './display/Collapsible';
export { FactTiles, KeyValueRows, ShortcutTiles, type Fact } from './display/Facts';
export { FeatureBanner } from './display/FeatureBanner';
export { FigureCard } from './display/FigureCard';
export { joinFacts, ListCard, type ListCardProps } from './display/ListCard';
export { Notice } from './display/Notice';
export { OngoingStrip } from './display/OngoingStrip';
export { Avatar, Picture } from './display/Picture';
export { PictureCard } from './display/PictureCard';
export { ProgressBar } from './display/ProgressBar';
export { SectionTitle } from './display/SectionTitle';
export { SettingsRow } from './display/SettingsRow';
export { Timeline, type TimelineStep } from './display/Timeline';

export { FooterBar } from './frame/Footer';
export { Header, LargeHeader, TabHeader } from './frame/Headers';
export { useKeyboardOpen } from './frame/keyboard';
export { Screen, ScreenBanner } from './frame/Screen';
export { TabBar, type TabItem } from './frame/TabBar';
export { ROOM_FOR_PAIRS, useCramped, useRoom } from './frame/room';
export { useMeasured } from './frame/useMeasured';
export { useScreenFocused } from './frame/useScreenFocused';

export { EmptyState, ErrorState, type EmptyStateProps } from './states/EmptyState';
export { ErrorBoundary } from './states/ErrorBoundary';
export { Loaded } from './states/Loaded';
export { localList, PagedList, type PagedListProps } from './states/PagedList';
export type { ListState } from './states/remoteState';
export { Skeleton } from './states/Skeleton';

export { ChoiceChips, MultiChoiceChips, toggled } from './fields/ChipFields';
export { ChoiceTiles, type TileOption } from './fields/ChoiceTiles';
export { CodeField } from './fields/CodeField';
export { DateField } from './fields/DateField';
export { FieldFrame, type FieldProps } from './fields/FieldFrame';
export { FieldKey } from './fields/FieldKey';
export { Form, formField } from './fields/Form';
export { Input, type InputHandle } from './fields/Input';
export { MoneyField } from './fields/MoneyField';
export { NumberField, SignKey } from './fields/NumberField';
export { PickerBox } from './fields/PickerBox';
export { PlaceField, PlacesField, PlaceSheet } from './fields/PlaceField';
export { SearchButton, SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { SwitchField } from './fields/SwitchField';
export { TextField } from './fields/TextField';

export { ActionSheet } from './overlays/ActionSheet';
export { Dialog, type Question } from './overlays/Dialog';
export { OptionRow, OptionSheet } from './overlays/OptionSheet';
export { OverlayProvider, useConfirm, useToast } from './overlays/OverlayProvider';
export { ReasonSheet } from './overlays/ReasonSheet';
export { Sheet } from './overlays/Sheet';
