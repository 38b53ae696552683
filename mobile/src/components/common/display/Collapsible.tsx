import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon, type IconName } from '../base/Icon';
import { Column, Divider, Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import { Card } from './Card';

interface CollapsibleProps {
  title: string;
  /** Grey, at the end of the title's line: a count or a summary. */
  note?: string;
  icon?: IconName;
  /** Keeps it open, as while a field inside has an error. */
  forceOpen?: boolean;
  children: ReactNode;
}

export function Collapsible({
  title,
  note,
  icon,
  forceOpen = false,
  children,
}: CollapsibleProps): ReactElement {
  const [open, setOpen] = useState(false);
  if (forceOpen && !open) setOpen(true);
  return (
    <Card pad={0} gap={0}>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row gap={8} padX={14} padY={12}>
          {icon && <Icon name={icon} size={18} tone="blue" />}
          <Text variant="strong" flex>
            {title}
          </Text>
          {note ? (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          ) : null}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Row>
      </Tap>
      {open && (
        <>
          <Divider />
          <Column pad={14} gap={12}>
            {children}
          </Column>
        </>
      )}
    </Card>
  );
}
