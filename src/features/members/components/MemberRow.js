import { StyleSheet } from 'react-native';
import { Avatar, Badge, ListRow } from '../../../components';
import { formatRoles } from '../roles';
import { listStandingBadges } from '../standing';

/** @param {{member: import('../../../api/generated/types').Member}} props */
const MemberRow = ({ member, today, onPress }) => {
  const [badge] = member.standing ? listStandingBadges(member.standing, today) : [];
  return (
    <ListRow
      leading={<Avatar person={member.person} />}
      title={member.person.name}
      subtitle={formatRoles(member.roles)}
      trailing={badge && <Badge {...badge} style={styles.badge} />}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  badge: { maxWidth: '35%' },
});

export default MemberRow;
