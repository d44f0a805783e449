// A "document" is a `License` or a `Certification` of the API with a `kind`, a `title` and
// `details: [{label, value}]`, so that one set of components shows and reviews both.
import i18n from '../../i18n';
import { addToDate, formatDate } from '../../utils/dates';
import { getPersonName } from '../../utils/people';

const EXPIRY_WARNING_DAYS = 30;

export const DOCUMENT_ICONS = {
  license: 'card-account-details-outline',
  certification: 'certificate-outline',
  signOff: 'shield-check-outline',
};

const buildDetail = (key, value) => ({ label: i18n.t(`documents:${key}`), value });

const buildExpiryDetail = expiresOn =>
  buildDetail('validUntil', expiresOn ? formatDate(expiresOn) : i18n.t('waivers:noExpiry'));

export const toLicenseDocument = license => ({
  ...license,
  kind: 'license',
  title: i18n.t('documents:license.title'),
  details: [
    buildDetail('license.number', license.number),
    buildExpiryDetail(license.expiresOn),
    buildDetail('license.issuer', license.issuer),
  ],
});

export const toCertificationDocument = certification => {
  const { isSignOff, issuedOn, expiresOn, reviewer } = certification;
  const reviewerKey = isSignOff ? 'signOff.issuedBy' : 'certification.reviewedBy';
  return {
    ...certification,
    kind: isSignOff ? 'signOff' : 'certification',
    title: certification.name,
    details: [
      buildDetail('issuedOn', formatDate(issuedOn)),
      buildExpiryDetail(expiresOn),
      ...(reviewer ? [buildDetail(reviewerKey, getPersonName(reviewer))] : []),
    ],
  };
};

/** @param {import('../../api/generated/types').DocumentOverview} overview */
export const listDocuments = ({ license, certifications }) => [
  ...(license ? [toLicenseDocument(license)] : []),
  ...certifications.map(toCertificationDocument),
];

/** Whether `expiresOn` has passed or is at most 30 days after `today`. */
export const isExpiringSoon = (expiresOn, today) =>
  expiresOn !== null && expiresOn <= addToDate(today, EXPIRY_WARNING_DAYS);

/** The API's status, or `expiring` for a verified document in its last 30 days. */
export const getDisplayStatus = ({ status, expiresOn }, today) =>
  status === 'verified' && isExpiringSoon(expiresOn, today) ? 'expiring' : status;

/** Changes when a license is edited, so that components drop the state of the old revision. */
export const getDocumentKey = ({ id, revision }) => `${id}:${revision}`;
