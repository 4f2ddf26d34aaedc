import FormField from '../common/FormField';

export default function EmailField(fieldProps) {
  return (
    <FormField
      name="email"
      isRequired
      maxLength={254}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...fieldProps}
    />
  );
}
