import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {ImportPlan} from '../../models/log-list/import-plan';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {EmptyHint} from '../ui/EmptyHint';
import {ErrorNotice} from '../ui/ErrorNotice';
import type {ScreenProps} from '../app/routes';
import {Screen} from '../ui/Screen';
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
        {error !== undefined && (
          <View style={layout.block}>
            <ErrorNotice error={error} />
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
