import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { IconTile } from '../display/IconTile';
import { ListGroup, ListRow } from '../display/ListRow';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';
import { NATIVE_DISMISS_DELAY_MS } from './sheetQueue';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Called after the sheet has left the screen, so it may open the camera or a system picker. */
  onPress: () => void;
}

interface ActionMenuSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'subtitle' | 'leading'
> {
  /** False entries are skipped, for conditional actions. */
  actions: readonly (MenuAction | false)[];
}

export function ActionMenuSheet({
  actions,
  ...sheetProps
}: ActionMenuSheetProps): ReactElement {
  const selectedAction = useRef<MenuAction | null>(null);

  function runSelectedAction(): void {
    const action = selectedAction.current;
    selectedAction.current = null;
    if (action) {
      setTimeout(() => action.onPress(), NATIVE_DISMISS_DELAY_MS);
    }
  }

  return (
    <Sheet {...sheetProps} onHidden={runSelectedAction}>
      <ListGroup>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                titleColor={action.isDestructive ? 'danger' : 'text'}
                subtitle={action.description}
                leading={
                  <IconTile
                    icon={action.icon}
                    tone={action.isDestructive ? 'danger' : 'accent'}
                  />
                }
                hasChevron={false}
                onPress={() => {
                  selectedAction.current = action;
                  sheetProps.onClose();
                }}
              />
            ),
        )}
      </ListGroup>
    </Sheet>
  );
}
