import { openContact } from '@/navigation/destination';
import { ChoiceField, EmailField, TextField } from '../ui/form';
import { RecordSheet, useRecordForm } from '../ui/RecordSheet';

const BLANK = {
  name: '',
  company: '',
  role: '',
  email: '',
  phone: '',
  tags: '',
  strength: '3',
  notes: '',
};
const STRENGTHS = { 1: '1', 2: '2', 3: '3', 4: '4', 5: '5' };

const toValues = (contact) => ({
  ...contact,
  tags: contact.tags.join(', '),
  strength: String(contact.strength),
});

const toFields = ({ name, tags, strength, ...optional }) => ({
  ...Object.fromEntries(
    Object.entries(optional).map(([field, text]) => [field, text.trim() || null]),
  ),
  name,
  tags: [
    ...new Set(
      tags
        .split(',')
        .map((tag) => tag.trim())
        .filter(Boolean),
    ),
  ],
  strength: Number(strength),
});

export function ContactForm({ contact }) {
  const editing = useRecordForm({
    type: 'contact',
    record: contact,
    blank: BLANK,
    toValues,
    toFields,
    onSaved: contact ? undefined : openContact,
  });
  const { control } = editing.form;
  return (
    <RecordSheet title={contact ? 'Edit contact' : 'New contact'} editing={editing}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField control={control} name="company" label="Company" />
      <TextField control={control} name="role" label="Role" />
      <EmailField control={control} />
      <TextField control={control} name="phone" label="Phone" keyboardType="phone-pad" />
      <TextField
        control={control}
        name="tags"
        label="Tags, with commas between"
        autoCapitalize="none"
      />
      <ChoiceField
        control={control}
        name="strength"
        label="Relationship strength"
        options={STRENGTHS}
      />
      <TextField multiline control={control} name="notes" label="Notes" />
    </RecordSheet>
  );
}
