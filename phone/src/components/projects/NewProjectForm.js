import { useForm } from 'react-hook-form';
import { deviceTimeZone } from '@/device/clock';
import { newId } from '@/device/ids';
import { useActive } from '@/sync/hooks';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceField, FormError, submitWith, TextField } from '../ui/form';
import { Text } from '../ui/Text';
import { enterProject } from './enterProject';
import { STAGE_TITLES } from './labels';

export function NewProjectForm({ title }) {
  const { engine } = useActive();
  const form = useForm({ defaultValues: { name: '', stage: 'idea' } });
  const { control } = form;
  const submit = submitWith(form, async (values) => {
    const id = newId();
    await engine.createProject(id, { ...values, timeZone: deviceTimeZone() });
    enterProject(id);
  });
  return (
    <Card>
      <Text variant="heading" aria-level={2}>
        {title}
      </Text>
      <TextField
        control={control}
        name="name"
        label="Project name"
        onSubmitEditing={() => submit()}
      />
      <ChoiceField control={control} name="stage" label="Stage" options={STAGE_TITLES} />
      <FormError control={control} />
      <Button busy={form.formState.isSubmitting} onPress={submit}>
        Create project
      </Button>
    </Card>
  );
}
