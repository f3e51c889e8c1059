import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { Tone } from '../../theme';
import { Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import type { ButtonProps } from '../controls/Button';
import { IconHalo } from '../display/IconTile';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** A smaller version, for one section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps): ReactElement {
  const buttonSize = isCompact ? 'small' : 'large';
  return (
    <Stack
      align="center"
      gap={isCompact ? 'md' : 'lg'}
      style={isCompact ? styles.compact : styles.full}
    >
      <IconHalo icon={icon} tone={tone} size={isCompact ? 56 : 104} />
      <Stack gap={isCompact ? 'xs' : 'sm'}>
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text
            variant={isCompact ? 'caption' : 'body'}
            color="textMuted"
            align="center"
          >
            {message}
          </Text>
        ) : null}
      </Stack>
      {(action || secondaryAction) && (
        <Stack style={!isCompact && styles.actions}>
          {action && <Button size={buttonSize} {...action} />}
          {secondaryAction && (
            <Button
              size={buttonSize}
              variant="secondary"
              {...secondaryAction}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

interface NoResultsStateProps {
  search: string;
  action?: ButtonProps;
}

export function NoResultsState({
  search,
  action,
}: NoResultsStateProps): ReactElement {
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message={`Nothing matches “${search.trim()}”. Check the spelling or try fewer letters.`}
      action={action && { variant: 'secondary', ...action }}
    />
  );
}

interface PermissionDeniedStateProps extends Pick<
  EmptyStateProps,
  'title' | 'message' | 'secondaryAction' | 'isCompact'
> {
  icon?: LucideIcon;
  onOpenSettings: () => void;
}

export function PermissionDeniedState({
  icon = ShieldOff,
  onOpenSettings,
  ...props
}: PermissionDeniedStateProps): ReactElement {
  return (
    <EmptyState
      {...props}
      icon={icon}
      tone="warning"
      action={{ label: 'Open settings', onPress: onOpenSettings }}
    />
  );
}

const styles = StyleSheet.create({
  full: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  compact: { padding: spacing.xl },
  actions: { alignSelf: 'stretch', marginHorizontal: spacing.md },
});
