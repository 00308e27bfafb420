import { suggestDrugs, suggestIngredients } from '@santun/domain/drugs';
import { compact, initial, uniq, without } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FieldFrame,
  IconButton,
  ListRow,
  Pill,
  Row,
  RowGroup,
  TextBox,
  TextField,
  useField,
  type Form,
} from '../../../components/index.ts';
import { space } from '../../../theme/index.ts';
import type { OrderDraft } from './orderDraft.ts';

const SUGGESTIONS = 4;

export interface OrderFieldProps {
  form: Form<OrderDraft>;
}

/** The children, which comment on the drug, wait until its name is settled. */
export function DrugField({
  form,
  children,
}: OrderFieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [typing, setTyping] = useState<{ text: string; context: string }>();
  // Moving on to the dose, or trying to save, settles it.
  const context = `${form.watch('dose')} ${form.formState.submitCount}`;
  const typed = typing?.context === context ? typing.text.trim() : '';
  const suggestions = suggestDrugs(typed, SUGGESTIONS);
  const isSettled =
    suggestions.length === 0 ||
    suggestions[0]?.name.toLowerCase() === typed.toLowerCase();
  function choose(name: string): void {
    form.setValue('drug', name, { shouldDirty: true, shouldValidate: true });
    setTyping(undefined);
  }
  return (
    <>
      <TextField
        form={form}
        name="drug"
        label={t('medication.order.drug')}
        required
        autoCorrect={false}
        onChangeText={text => setTyping({ text, context })}
      />
      {isSettled ? (
        children
      ) : (
        <RowGroup>
          {suggestions.map(({ name, kind, ingredients }) => (
            <ListRow
              key={name}
              title={name}
              detail={kind === 'brand' ? ingredients.join(' + ') : undefined}
              onPress={() => choose(name)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** Lets a nurse say what is in a drug that the table does not know. */
export function IngredientsField({ form }: OrderFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { value, onChange, frame } = useField<OrderDraft, string[]>({
    form,
    name: 'ingredients',
    label: t('medication.order.ingredients'),
    hint: t('medication.order.ingredientsHint'),
  });
  // What is still in the box counts too, so that Save cannot pass it by.
  const named = value.at(-1) === typed.trim() ? initial(value) : value;
  function change(added: string[], text: string): void {
    onChange(compact([...uniq(added), text.trim()]));
    setTyped(text);
  }
  const add = (name: string): void => change([...named, name], '');
  const addTyped = (): void => add(typed.trim());
  return (
    <FieldFrame {...frame}>
      <TextBox
        aria-label={frame.label}
        value={typed}
        maxLength={80}
        autoCorrect={false}
        onChangeText={text => change(named, text)}
        onSubmitEditing={addTyped}
        accessory={
          <IconButton
            glyph={Plus}
            label={t('medication.order.addIngredient')}
            disabled={!typed.trim()}
            onPress={addTyped}
          />
        }
      />
      <Row wrap gap={space.xs}>
        {uniq([...named, ...suggestIngredients(typed, SUGGESTIONS)]).map(
          name => (
            <Pill
              key={name}
              role="checkbox"
              label={name}
              selected={named.includes(name)}
              onPress={() =>
                named.includes(name)
                  ? change(without(named, name), typed)
                  : add(name)
              }
            />
          ),
        )}
      </Row>
    </FieldFrame>
  );
}
