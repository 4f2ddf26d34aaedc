import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetSetupProgressQuery, useListPropertiesQuery } from '../../store/api/propertyApi';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import MenuSheet from '../common/MenuSheet';
import SectionHeader from '../common/SectionHeader';

/** The four steps from a new organization to its first turn. It renders nothing once all are done. */
export default function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: propertyList } = useListPropertiesQuery();
  const { data: progress } = useGetSetupProgressQuery();
  const [openStep, setOpenStep] = useState(null);

  const steps = propertyList && progress ? listSteps(t, propertyList.items, progress) : [];
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) {
    return null;
  }

  const openStepRoute = (step) => navigation.navigate(...step.route);
  const startStep = (step) => (step.isImportable ? setOpenStep(step) : openStepRoute(step));

  return (
    <View style={styles.container}>
      <SectionHeader title={t('setup.title', { doneCount, stepCount: steps.length })} />
      <ListGroup>
        {steps.map((step) => {
          const title = t(`setup.${step.name}.title`);
          return step.isDone ? (
            <ListRow
              key={step.name}
              accessible
              aria-label={`${title}: ${t('common.done')}`}
              title={title}
              subtitle={step.result}
              leading={<IconTile icon="checkmark" tone="green" />}
            />
          ) : (
            <ListRow
              key={step.name}
              title={title}
              subtitle={t(`setup.${step.name}.hint`)}
              leading={<IconTile icon={step.icon} />}
              onPress={() => startStep(step)}
            />
          );
        })}
      </ListGroup>
      {openStep && (
        <MenuSheet
          title={t(`setup.${openStep.name}.title`)}
          actions={[
            {
              label: t('setup.import'),
              subtitle: t('setup.importHint'),
              icon: 'document-text',
              onPress: () => navigation.navigate('Import'),
            },
            { label: t('setup.enterByHand'), icon: 'create', onPress: () => openStepRoute(openStep) },
          ]}
          onClose={() => setOpenStep(null)}
        />
      )}
    </View>
  );
}

/** A step whose prerequisite is missing leads to the screen of that prerequisite. */
function listSteps(t, allProperties, progress) {
  const properties = allProperties.filter(({ archived }) => !archived);
  const unitCount = properties.reduce((sum, property) => sum + property.unit_count, 0);
  const propertyRoute = ['PropertyForm'];
  const unitsRoute = properties.length > 0 ? ['PropertyDetail', { propertyId: properties[0].id }] : propertyRoute;

  return [
    {
      name: 'property',
      icon: 'business',
      isDone: properties.length > 0,
      result: t('setup.property.result', { count: properties.length, name: properties[0]?.name }),
      route: propertyRoute,
      isImportable: true,
    },
    {
      name: 'units',
      icon: 'home',
      isDone: unitCount > 0,
      result: t('properties.unitCount', { count: unitCount }),
      route: unitsRoute,
      isImportable: true,
    },
    { name: 'team', icon: 'people', isDone: progress.has_team, route: ['InviteForm'] },
    {
      name: 'turn',
      icon: 'calendar',
      isDone: progress.has_turn,
      route: unitCount > 0 ? ['ScheduleTurn'] : unitsRoute,
      isImportable: true,
    },
  ];
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
