import FormField from '../common/FormField';

export default function UnitNumberField(fieldProps) {
  return <FormField isRequired maxLength={40} autoCapitalize="characters" autoCorrect={false} {...fieldProps} />;
}
