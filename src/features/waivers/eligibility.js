// A `reason` is an `IneligibilityReason` of the API: `{code, subjectId, subjectName}`.
import i18n from '../../i18n';

const ICON_BY_SUBJECT = {
  waiver: 'file-sign',
  membership: 'account-lock-outline',
  license: 'card-account-details-outline',
  certification: 'certificate-outline',
};

const REMEDY_BY_CODE = {
  waiver_unsigned: 'sign',
  waiver_outdated: 'sign',
  waiver_expired: 'sign',
  license_missing: 'add',
  license_rejected: 'update',
  license_expired: 'renew',
  certification_missing: 'add',
  certification_expired: 'renew',
};

const getSubject = reason => reason.code.split('_')[0];

export const getReasonKey = reason => `${reason.code}:${reason.subjectId}`;

export const getReasonIcon = reason => ICON_BY_SUBJECT[getSubject(reason)];

/** A short label such as "License expired". `reason.subjectName` names the waiver or certification. */
export const getReasonLabel = reason => i18n.t(`waivers:reasons.${reason.code}`);

const buildRemedy = (remedy, screen, params) => ({
  label: i18n.t(`waivers:remedies.${remedy}`),
  screen,
  params,
});

/** What the athlete or their guardian can do about `reason`, as `{label, screen, params}`. */
export const getRemedy = (reason, athleteId) => {
  const remedy = REMEDY_BY_CODE[reason.code];
  const params = { userId: athleteId };
  if (!remedy) {
    return buildRemedy('view', 'Documents', params);
  }
  switch (getSubject(reason)) {
    case 'waiver':
      return buildRemedy(remedy, 'SignWaiver', { ...params, templateId: reason.subjectId });
    case 'license':
      return buildRemedy(remedy, 'LicenseForm', params);
    default:
      return buildRemedy(remedy, 'CertificationForm', { ...params, typeId: reason.subjectId });
  }
};

/** What an organizer can do about another person's `reason`, as `{label, screen, params}`. */
export const getDeskRemedy = (reason, athleteId) =>
  getSubject(reason) === 'waiver'
    ? buildRemedy('record', 'PaperWaiver', { userId: athleteId, templateId: reason.subjectId })
    : buildRemedy('review', 'Documents', { userId: athleteId });
