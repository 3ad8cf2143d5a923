import AppText from './AppText';
import Row from './Row';

/** A card's title, with a `caption` such as a unit or a date, or other `children`, on the right. */
export default function CardHeader({ title, caption, children }) {
  return (
    <Row isSpread isWrapping>
      <AppText variant="title" role="heading" aria-level={2}>
        {title}
      </AppText>
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
      {children}
    </Row>
  );
}
