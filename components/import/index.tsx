import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {ImportPlan} from '../../models/log-list/import-plan';
import {layout} from '../../stylesheets';
import {ActionButton} from '../common/ActionButton';
import {EmptyHint} from '../common/EmptyHint';
import {Notice} from '../common/Notice';
import type {ScreenProps} from '../common/routes';
import {Screen} from '../common/Screen';
import {ImportSummary} from './ImportSummary';
import {ListReview} from './ListReview';
import {useListFile} from './use-list-file';
import {Working} from './Working';

export const ImportScreen = ({navigation}: ScreenProps<'Import'>) => {
  const {t} = useTranslation();
  const {file, reading, error, choose, cancel, drop} = useListFile();
  const [imported, setImported] = useState<{fileName: string; plan: ImportPlan}>();

  if (imported) {
    return <ImportSummary {...imported} onDone={() => navigation.popToTop()} />;
  }
  if (file && !reading) {
    const onImported = (plan: ImportPlan) => {
      setImported({fileName: file.name, plan});
      drop();
    };
    return (
      <ListReview
        key={file.path}
        file={file}
        onChoose={choose}
        onCancel={drop}
        onImported={onImported}
      />
    );
  }
  return (
    <Screen>
      <ScrollView>
        {error && (
          <View style={layout.block}>
            <Notice kind="error" text={error.title} hint={error.hint} />
          </View>
        )}
        <EmptyHint title={t('import.intro')} hint={t('import.introHint')}>
          {reading ? (
            <Working
              label={t('import.reading', {file: reading.name})}
              fraction={reading.fraction}
              onCancel={cancel}
            />
          ) : (
            <ActionButton
              label={t('import.chooseFile')}
              icon="file-table-outline"
              onPress={choose}
            />
          )}
        </EmptyHint>
      </ScrollView>
    </Screen>
  );
};
