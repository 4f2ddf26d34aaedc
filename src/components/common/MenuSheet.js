import { Fragment } from 'react';
import { View } from 'react-native';

import Divider from './Divider';
import IconTile from './IconTile';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * Lists `actions` of `{ label, icon, onPress, subtitle, isDestructive, disabled, startsGroup }`, and closes on a
 * choice.
 */
export default function MenuSheet({ title, subtitle, actions, onClose, children }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {children}
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.label}>
            {action.startsGroup && index > 0 && <Divider />}
            <ListRow
              title={action.label}
              titleColor={action.isDestructive ? 'red' : 'text'}
              subtitle={action.subtitle}
              leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'red' : 'neutral'} />}
              trailing={null}
              disabled={action.disabled}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
