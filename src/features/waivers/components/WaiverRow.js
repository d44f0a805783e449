import { useNavigation } from '@react-navigation/native';
import DocumentRow from '../../documents/components/DocumentRow';
import { formatWaiverDetails, getWaiverRoute } from '../waivers';
import WaiverStatusBadge from './WaiverStatusBadge';

/**
 * With `isAtDesk`, an unsigned waiver opens the form that records a paper signature.
 *
 * @param {{waiver: import('../../../api/generated/types').AthleteWaiver}} props
 */
const WaiverRow = ({ waiver, isAtDesk, ...props }) => {
  const navigation = useNavigation();
  return (
    <DocumentRow
      icon={props.leading ? undefined : 'file-sign'}
      title={waiver.template.title}
      badge={<WaiverStatusBadge status={waiver.status} isRequired={waiver.template.isRequired} />}
      details={formatWaiverDetails(waiver)}
      onPress={() => navigation.navigate(...getWaiverRoute(waiver, { isAtDesk }))}
      {...props}
    />
  );
};

export default WaiverRow;
