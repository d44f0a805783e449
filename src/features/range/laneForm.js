import { formatMoneyInput, toCents } from '../../utils/money';
import { buildMoneySchema, buildNameSchema, buildNumberSchema, yup } from '../../utils/validation';

const MAX_LANE_COUNT = 200;

export const laneCountSchema = buildNumberSchema().required().integer().min(1).max(MAX_LANE_COUNT);

export const buildLaneSchema = club =>
  yup.object({
    name: buildNameSchema(),
    count: laneCountSchema,
    discipline: yup.string().required(),
    fee: buildMoneySchema(club),
  });

export const toLaneValues = (lane, club) => ({
  name: lane.name,
  count: '1',
  discipline: lane.discipline,
  fee: formatMoneyInput(lane.feeCents, club),
  isActive: lane.isActive,
  isMemberOnly: lane.rules.some(rule => rule.kind === 'member'),
  isLicensedOnly: lane.rules.some(rule => rule.kind === 'licensed'),
  certificationTypeIds: lane.rules.map(rule => rule.certificationTypeId).filter(Boolean),
});

/** The request fields that creating and updating share. */
export const toLaneSettings = (values, club) => ({
  discipline: values.discipline,
  feeCents: toCents(values.fee, club),
  isActive: values.isActive,
  rules: [
    values.isMemberOnly && { kind: 'member' },
    values.isLicensedOnly && { kind: 'licensed' },
    ...values.certificationTypeIds.map(id => ({ kind: 'certification', certificationTypeId: id })),
  ].filter(Boolean),
});
