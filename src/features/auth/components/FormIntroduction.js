import { Column, IconTile, Text } from '../../../components';

const FormIntroduction = ({ icon, headline, message }) => (
  <Column gap="sm">
    <IconTile icon={icon} />
    <Text variant="title">{headline}</Text>
    <Text color="textMuted">{message}</Text>
  </Column>
);

export default FormIntroduction;
