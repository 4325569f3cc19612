import { parseNumber } from '@levelpitch/domain/numbers.js';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useI18n } from '../../hooks/useI18n';
import { IconButton, Input } from '../ui';
import { Field } from './Field';
import { useField } from './Form';

const NO_AUTOCORRECT = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_KIND = {
  email: { ...NO_AUTOCORRECT, icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
  code: {
    ...NO_AUTOCORRECT,
    icon: 'keypad-outline',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    enterKeyHint: 'go',
  },
  link: { ...NO_AUTOCORRECT, icon: 'link-outline', inputMode: 'url' },
  name: { autoCapitalize: 'words', autoCorrect: false },
};

/** In a browser Enter submits. On a phone, an unlabelled Return key only closes the keyboard. */
function getEnterKeyProps({ multiline, enterKeyHint }, submit, onNext) {
  if (multiline) return {};
  if (Platform.OS === 'web' || ['go', 'send'].includes(enterKeyHint))
    return { onSubmitEditing: submit };
  return onNext ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext } : {};
}

/** With `inlineLabel`, `label` is the placeholder. `onNext` handles a phone's Return key. */
export function TextField({
  name,
  label,
  aside,
  hint,
  kind,
  inlineLabel,
  customError,
  onNext,
  ...props
}) {
  const { value, onChange, onBlur, registerInput, errorMessage, submit } = useField(name);
  const inputRef = useRef(null);
  const inputProps = { ...INPUT_PROPS_BY_KIND[kind], ...props };
  return (
    <Field
      registerInput={registerInput}
      inputRef={inputRef}
      label={!inlineLabel && label}
      aside={aside}
      hint={hint}
      errorMessage={errorMessage && (customError ?? errorMessage)}
    >
      <Input
        ref={inputRef}
        label={label}
        placeholder={inlineLabel ? label : undefined}
        value={value ?? ''}
        invalid={Boolean(errorMessage)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...getEnterKeyProps(inputProps, submit, onNext)}
        {...inputProps}
      />
    </Field>
  );
}

export function PasswordField({ isNew, ...props }) {
  const { t } = useI18n();
  const [isVisible, setVisible] = useState(false);
  return (
    <TextField
      name="password"
      icon="key-outline"
      enterKeyHint="go"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...NO_AUTOCORRECT}
      {...props}
    >
      <IconButton
        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
        tone="soft"
        label={t(isVisible ? 'auth:hideTyped' : 'auth:showTyped')}
        onPress={() => setVisible(!isVisible)}
      />
    </TextField>
  );
}

/**
 * Displays the raw text and stores the parsed number. Unparseable text is stored as is, so that
 * validation rejects it.
 */
export function NumberField({ name, maxFractionDigits, ...props }) {
  const { t, locale } = useI18n();
  const { value, onChange } = useField(name);
  const [rawText, setRawText] = useState('');
  const parseText = (text) => parseNumber(text, locale, { maxFractionDigits });
  const parseValue = (text) => parseText(text).value ?? text;
  const displayedText = parseValue(rawText) === value ? rawText : String(value ?? '');
  const { errorCode } = displayedText.trim() ? parseText(displayedText) : {};

  function handleChangeText(text) {
    setRawText(text);
    onChange(parseValue(text));
  }
  return (
    <TextField
      name={name}
      inputMode="decimal"
      value={displayedText}
      onChangeText={handleChangeText}
      customError={errorCode && t(`errors:field.${errorCode}`)}
      {...props}
    />
  );
}
