import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/core/components/button';
import { ChipGroup } from '@/core/components/chip';
import { Notice } from '@/core/components/notice';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import {
  type JourneyForm,
  type JourneyFormProblem,
  validateJourneyForm,
} from '../../../domain/journey-form';
import { openResults } from '../../open-results';
import { PlannerStations } from './_planner-stations';
import { PlannerTime } from './_planner-time';

const TIME_TYPE_OPTIONS = [
  { value: 'depart', label: strings.journeys.timeTypes.depart },
  { value: 'arrive', label: strings.journeys.timeTypes.arrive },
] as const;

export function PlannerForm(): ReactNode {
  const { clock, savedRoutesStore, toastStore } = useDependencies();
  const [form, setForm] = useState<JourneyForm>({ timeType: 'depart' });
  const [problem, setProblem] = useState<JourneyFormProblem>();

  /** An unsupported station is reported at once; other problems wait for a submit. */
  function updateForm(fields: Partial<JourneyForm>): void {
    const nextForm = { ...form, ...fields };
    setForm(nextForm);
    const result = validateJourneyForm(nextForm, clock.getNow());
    if (result.isErr() && result.error === problem) return;
    if (result.isErr() && result.error === 'northern_ireland') {
      setProblem(result.error);
    } else {
      setProblem(undefined);
    }
  }

  function planJourney(): void {
    validateJourneyForm(form, clock.getNow()).match(openResults, setProblem);
  }

  async function saveRoute(): Promise<void> {
    const route = validateJourneyForm(
      { ...form, time: undefined },
      clock.getNow()
    );
    if (route.isErr()) return setProblem(route.error);
    const result = await savedRoutesStore.saveRoute(route.value);
    if (result.isOk()) toastStore.showToast(strings.journeys.routeSaved);
  }

  const notice = problem && (
    <Notice
      icon={CircleAlert}
      color="errorText"
      title={strings.journeys.problems[problem]}
    />
  );
  return (
    <View style={styles.form}>
      <PlannerStations endpoints={form} onChange={updateForm} />
      {problem !== 'earlier_day' && notice}
      <ChipGroup
        label={strings.journeys.timeTypeGroup}
        options={TIME_TYPE_OPTIONS}
        value={form.timeType}
        onChange={(timeType) => updateForm({ timeType })}
      />
      <PlannerTime
        title={strings.journeys.timeTypes[form.timeType]}
        time={form.time}
        onChange={(time) => updateForm({ time })}
      />
      {problem === 'earlier_day' && notice}
      <ButtonRow
        buttons={[
          { label: strings.journeys.plan, onPress: planJourney },
          {
            label: strings.journeys.saveRoute,
            icon: Star,
            onPress: () => void saveRoute(),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.s + SPACING.xxs },
});
