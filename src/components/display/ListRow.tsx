import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import type { ColorName } from '../../theme';
import { Divider } from '../base/Divider';
import { SplitRow } from '../base/SplitRow';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Card, CARD_PADDING } from './Card';

const MIN_TEXT_WIDTH_BESIDE_ACTION = 80;
/** An avatar and the gap after it. */
const LEADING_WIDTH = 52;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** 0 removes the limit. */
  titleLineCount?: number;
  /** A string, or inline `Text` spans. */
  subtitle?: ReactNode;
  /** 0 removes the limit. */
  subtitleLineCount?: number;
  /** An `Avatar` or `IconTile`. */
  leading?: ReactNode;
  /** Text at the end, such as an amount. */
  value?: string;
  /** A non-interactive element at the end, such as a `Pill`. */
  trailing?: ReactNode;
  /** Controls at the end. They are rendered outside the row's own press target. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing` or `action`. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount = 3,
  leading,
  value,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // `action` moves below the text when less than this is left beside it.
  const flexBasis =
    MIN_TEXT_WIDTH_BESIDE_ACTION * fontScale +
    2 * CARD_PADDING +
    (leading ? LEADING_WIDTH : 0);
  const contentStyle = [styles.content, { flexBasis }];
  const content = (
    <>
      {leading}
      <SplitRow
        trailing={
          <>
            {value ? (
              <Text variant="bodyStrong" style={styles.value}>
                {value}
              </Text>
            ) : null}
            {trailing}
          </>
        }
      >
        <Text
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Text>
        ) : null}
      </SplitRow>
      {hasChevron && (
        <ChevronRight size={sizes.icon} color={colors.textMuted} />
      )}
    </>
  );
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          aria-label={accessibilityLabel}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

/** Draws a short, fixed set of rows as one card. For a list from the server, use `QueryList`. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider inset={CARD_PADDING} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 63,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  value: { flexShrink: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: -spacing.xs,
    paddingRight: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  group: { gap: 0, padding: 0 },
});
