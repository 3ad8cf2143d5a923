import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { colors } from '../../../constants/theme';

export default function WarningText({ color = colors.warning, children }) {
  return (
    <Row gap={6}>
      <Icon name="alert-circle" size={16} color={color} />
      <AppText variant="caption" color={color}>
        {children}
      </AppText>
    </Row>
  );
}
