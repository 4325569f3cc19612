export {
  CheckField,
  ChoiceField,
  ControlField,
  DateField,
  SelectField,
  SwitchField,
} from './ChoiceFields';
export { Field, FieldPair } from './Field';
export {
  Form,
  FormError,
  SubmitButton,
  useField,
  useFieldList,
  useIsDirty,
  useSetValues,
  useValue,
} from './Form';
export { FormBody } from './FormBody';
export { FormSheet } from './FormSheet';
export { PhotoField } from './PhotoField';
export { NumberField, PasswordField, TextField } from './TextField';
