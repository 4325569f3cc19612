import { useTranslation } from 'react-i18next';

/** Returns a function that translates an API error, using its first field error if it has any. */
export function useErrorFormatter() {
  const { t } = useTranslation();
  return ({ code, details = {} }) => {
    const [fieldError] = Object.values(details.fields ?? {});
    if (fieldError)
      return t([`errors:field.${fieldError.code}`, 'errors:field.invalid'], {
        limit: fieldError.limit,
      });
    return t([`errors:${code}`, 'errors:server_fault'], { replace: details });
  };
}
