import type { ReactElement } from 'react';
import { IconTile } from '../base/Icon';
import { Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import type { Action } from '../controls/Button';
import { Sheet, type SheetProps } from './Sheet';

interface ActionSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly ((Action & { destructive?: boolean }) | false | null | undefined)[];
}

/** A menu of things to do with one item. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet} gap={8}>
      {actions.map(
        (action) =>
          action && (
            <Tap
              key={action.label}
              onPress={() => {
                sheet.onClose();
                action.onPress();
              }}
            >
              <Row gap={12}>
                {action.icon && <IconTile icon={action.icon} hue={action.destructive ? 'red' : 'blue'} />}
                <Text variant="strong" tone={action.destructive ? 'red' : 'text'}>
                  {action.label}
                </Text>
              </Row>
            </Tap>
          ),
      )}
    </Sheet>
  );
}
