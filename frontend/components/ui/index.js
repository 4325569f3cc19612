export { Avatar, getImageSource } from './Avatar';
export { CountBadge, PartyName, Status } from './Badge';
export { Column, Divider, Row } from './Box';
export { Button, IconButton, TextButton } from './Button';
export { Card, CornerGap, Panel } from './Card';
export { Chip, ChipRow, ChipGroup } from './Chip';
export { CountTile, CountTileGroup } from './CountTile';
export { DirectionView } from './DirectionView';
export { Icon } from './Icon';
export { controlStyles, Input } from './Input';
export { LevelMeter } from './LevelMeter';
export { LinkedText } from './LinkedText';
export { ErrorText, LiveText } from './LiveText';
export { memoizeControl } from './memoizeControl';
export { Notice } from './Notice';
export { Overlays } from './Overlays';
export { InlineList, PagedList } from './PagedList';
export { PartyHeader, PartyLine } from './PartyLine';
export { SelectSheet } from './SelectSheet';
export { PITCH_RATIO, PitchMarkings } from './PitchMarkings';
export { ProgressBar } from './ProgressBar';
export { FormattedText } from './FormattedText';
export { InfoRow, LinkRow, OptionRow, RowBody, RowGroup, SwitchRow } from './Rows';
export { ScrollArea, useScrollToView } from './ScrollArea';
export { Section, SectionLabel } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export {
  CardsSkeleton,
  ChartSkeleton,
  ColumnsSkeleton,
  DetailSkeleton,
  FormSkeleton,
  RowGroupSkeleton,
  RowsSkeleton,
  ThreadSkeleton,
} from './Skeleton';
export { EmptyState, ErrorState, QueryResult } from './States';
export { StatTile, StatTiles } from './StatTile';
export { Step, Steps, TaskStep } from './Steps';
export { LevelTag, Tag, Tags } from './Tag';
export { Hint, Text } from './Text';
export { toggleItem } from './toggleItem';
export { Touchable } from './Touchable';
export { TwoToneTitle, Wordmark } from './TwoToneTitle';
