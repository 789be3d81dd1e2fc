// One created code in full.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useCodeActions } from '../components/create/useCodeActions';
import { useCreatedCode } from '../components/create/useCreatedCodes';
import AppText from '../components/ui/AppText';
import Badge from '../components/ui/Badge';
import Button from '../components/ui/Button';
import ButtonRow from '../components/ui/ButtonRow';
import Card from '../components/ui/Card';
import DeleteButton from '../components/ui/DeleteButton';
import DetailRow from '../components/ui/DetailRow';
import HeaderBar from '../components/ui/HeaderBar';
import LongText from '../components/ui/LongText';
import Page from '../components/ui/Page';
import PageScroll from '../components/ui/PageScroll';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import StoredImage from '../components/ui/StoredImage';
import Touchable from '../components/ui/Touchable';
import { RADIUS } from '../constants/metrics';
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { useRouteId } from '../hooks/useRouteId';
import { t } from '../locales';
import { fullTime } from '../utils/times';

function Detail({ code }) {
  const actions = useCodeActions();
  return (
    <PageScroll>
      <Touchable
        aria-label={t('code.image')}
        onPress={() => router.navigate(`/code/${code.id}/image`)}
        style={styles.centre}
      >
        <StoredImage path={code.imagePath} icon="qr-code-outline" style={styles.image} />
      </Touchable>
      <Card>
        {code.label && <AppText variant="heading">{code.label}</AppText>}
        <Row wrap>
          <Badge label={t(`create.types.${code.type}`)} />
          <Badge label={`${t('create.level')} ${code.ecLevel}`} tone="muted" />
        </Row>
        <LongText text={code.payload} />
        <DetailRow label={t('code.created')}>{fullTime(code.createdAt)}</DetailRow>
        <ButtonRow>
          <Button
            label={t('common.share')}
            icon="share-outline"
            onPress={() => actions.share(code)}
          />
          <Button
            label={t('common.edit')}
            icon="create-outline"
            onPress={() => router.navigate(`/code/${code.id}/edit`)}
          />
        </ButtonRow>
        <Button
          label={t('code.toPhotos')}
          icon="images-outline"
          onPress={() => actions.saveToPhotos(code)}
        />
      </Card>
    </PageScroll>
  );
}

export default function CreatedCodeDetail() {
  const id = useRouteId();
  const query = useCreatedCode(id);
  const { codes } = useCore();
  const { report } = usePrompts();

  return (
    <Page>
      <HeaderBar
        title={t('code.title')}
        right={
          query.data && (
            <DeleteButton
              title={t('code.deleteTitle')}
              message={t('code.deleteMessage')}
              remove={() => report(t('errors.delete'), () => codes.remove(query.data))}
            />
          )
        }
      />
      <QueryState query={query} missing={t('missing.code')}>
        {(code) => <Detail code={code} />}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: { alignSelf: 'center' },
  image: { width: 260, height: 260, borderRadius: RADIUS.card },
});
