// What a created code holds, as it was typed, and how it was made.
import { fieldsOf } from '../../creating/draft';
import { t } from '../../locales';
import { fullTime } from '../../utils/times';
import { visibleText } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DetailRow from '../ui/DetailRow';
import ListGroup from '../ui/ListGroup';
import LongText from '../ui/LongText';

function Content({ code }) {
  const fields = fieldsOf(code);
  if (fields.length === 1) return <LongText text={fields[0].value} />;
  return (
    <ListGroup>
      {fields
        .filter(({ value }) => value)
        .map(({ name, value, choices }) => (
          <DetailRow key={name} label={t(`create.fields.${name}`)}>
            {choices ? t(`create.${name}.${value}`) : visibleText(value)}
          </DetailRow>
        ))}
    </ListGroup>
  );
}

export default function CodeFacts({ code }) {
  return (
    <>
      <Card>
        {code.label && <AppText variant="heading">{code.label}</AppText>}
        <Content code={code} />
      </Card>
      <Card>
        <ListGroup>
          <DetailRow label={t('code.type')}>{t(`create.types.${code.type}`)}</DetailRow>
          <DetailRow label={t('create.level')}>{code.ecLevel}</DetailRow>
          <DetailRow label={t('code.created')}>{fullTime(code.createdAt)}</DetailRow>
        </ListGroup>
      </Card>
    </>
  );
}
