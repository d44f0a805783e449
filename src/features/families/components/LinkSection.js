import { ListGroup, SectionHeader } from '../../../components';
import LinkRow from './LinkRow';

/** @param {{links: import('../../../api/generated/types').AthleteLink[]}} props */
const LinkSection = ({ title, links, side }) =>
  links.length > 0 && (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {links.map(link => (
          <LinkRow key={link.id} link={link} side={side} />
        ))}
      </ListGroup>
    </>
  );

export default LinkSection;
