import ListGroup from '../display/ListGroup';
import ListRow from '../display/ListRow';
import Sheet from './Sheet';

/** A menu from `actions: [{title, icon, onPress, subtitle?, tone?}]`. Choosing one closes it. */
const ActionSheet = ({ title, actions, onClose }) => {
  const runAction = action => {
    onClose();
    action.onPress();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map(action => (
          <ListRow key={action.title} {...action} onPress={() => runAction(action)} />
        ))}
      </ListGroup>
    </Sheet>
  );
};

export default ActionSheet;
