import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/**
 * Returns a form for a record whose cached `values` may be replaced by fresh ones. The form follows them
 * until the user edits it. `values` must be memoized.
 */
export function useRecordForm(values) {
  const form = useForm({ defaultValues: values });
  const { reset, formState } = form;

  useEffect(() => {
    if (!formState.isDirty) {
      reset(values);
    }
  }, [reset, values, formState.isDirty]);

  return form;
}
