import i18n from '../../i18n';
import { joinDetails } from '../../utils/text';

export const ROLES = ['organizer', 'coach', 'athlete', 'seller', 'follower'];

/** "Organizer · Athlete" */
export const formatRoles = roles =>
  joinDetails(...ROLES.filter(role => roles.includes(role)).map(role => i18n.t(`roles.${role}`)));
