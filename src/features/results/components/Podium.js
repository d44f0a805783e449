import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Column, Rings, Row, Text } from '../../../components';
import { radius, spacing, useTheme } from '../../../theme';
import { getPersonName } from '../../../utils/people';

const RING_SIZE = 340;
const STEPS = [
  { rank: 2, color: 'silver', height: 52 },
  { rank: 1, color: 'accent', height: 72 },
  { rank: 3, color: 'bronze', height: 38 },
];

/** `medalists` are `{userId, name, rank, caption?}`. Athletes who share a rank share its step. */
const Podium = ({ medalists }) => {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Rings size={RING_SIZE} style={styles.rings} />
      <Row gap="sm" align="flex-end">
        {STEPS.map(({ rank, color, height }) => (
          <Column key={rank} flex={1} gap="sm" accessible>
            {medalists
              .filter(medalist => medalist.rank === rank)
              .map(medalist => (
                <Column key={medalist.userId} align="center" gap="xs">
                  <Avatar person={medalist} size={rank === 1 ? 52 : 44} isProminent={rank === 1} />
                  <Text variant="bodySmall" weight="semibold" align="center" numberOfLines={2}>
                    {getPersonName(medalist)}
                  </Text>
                  {Boolean(medalist.caption) && (
                    <Text variant="heading" color="accentText" isNumeric>
                      {medalist.caption}
                    </Text>
                  )}
                </Column>
              ))}
            <View style={[styles.step, { minHeight: height, backgroundColor: colors[color] }]}>
              <Text variant="title" weight="extraBold" color="onAccent">
                {rank}
              </Text>
            </View>
          </Column>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg, paddingBottom: 0 },
  rings: { top: -128, alignSelf: 'center' },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
});

export default Podium;
