import i18n from '../../i18n';
import { joinDetails } from '../../utils/text';
import { buildMessage, yup } from '../../utils/validation';

const ROLES = ['organizer', 'coach', 'athlete', 'seller', 'follower'];

/** "Organizer · Athlete" */
export const formatRoles = roles =>
  joinDetails(...ROLES.filter(role => roles.includes(role)).map(role => i18n.t(`roles.${role}`)));

/** Only someone with a login can be an organizer. */
export const listRoleOptions = ({ hasLogin }) =>
  ROLES.filter(role => hasLogin || role !== 'organizer').map(role => ({
    value: role,
    label: i18n.t(`roles.${role}`),
    description: i18n.t(`members:roleHints.${role}`),
  }));

export const rolesSchema = yup.array().min(1, buildMessage('members:membership.roleRequired'));
