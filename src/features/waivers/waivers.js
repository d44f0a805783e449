import i18n from '../../i18n';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export const isPendingWaiver = waiver => waiver.template.isRequired && waiver.status !== 'signed';

export const formatVersion = version => i18n.t('waivers:version', { version });

export const formatValidMonths = validMonths =>
  validMonths ? i18n.t('waivers:validMonths', { count: validMonths }) : i18n.t('waivers:noExpiry');

/** "Version 3 · 12 months" */
export const formatTemplateDetails = template =>
  joinDetails(formatVersion(template.version), formatValidMonths(template.validMonths));

/** "Valid until 2 Mar 2028" for a signed waiver, and otherwise the version to sign. */
export const formatWaiverDetails = ({ template, status, validUntil }) =>
  status === 'signed' && validUntil
    ? i18n.t('documents:validUntilDate', { date: formatDate(validUntil) })
    : formatVersion(template.version);

/** The `navigate` arguments of an athlete's waiver: its record once signed, else the way to sign. */
export const getWaiverRoute = (waiver, { isAtDesk = false } = {}) => {
  if (waiver.status === 'signed') {
    return ['WaiverRecord', { signatureId: waiver.signatureId }];
  }
  const params = { templateId: waiver.template.id, userId: waiver.athleteId };
  return [isAtDesk ? 'PaperWaiver' : 'SignWaiver', params];
};
