const saveLicense = (account, club, values = {}) =>
  account.put(`/clubs/${club.id}/license`, {
    number: 'NSF-204718',
    issuer: 'National Shooting Federation',
    expiresOn: '2100-01-01',
    ...values,
  });

const verifyLicense = (organizer, club, license) =>
  organizer.post(`/licenses/${license.id}/review`, {
    clubId: club.id,
    revision: license.revision,
    isVerified: true,
  });

module.exports = { saveLicense, verifyLicense };
