import { discountApprovalInput, formatMoney, queries } from '@pos/core';
import { Pending, useApiForm, useQuery, useShop } from '@/data';
import { commonText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Notice, SelectField, Sheet, Text, TextField } from '@/ui';

interface ApprovalSheetProps {
  /** A cart gets its id only when one is first needed. */
  saleId(): string;
  discount: string;
  onClose(): void;
}

/** Needs the server, which alone knows the administrators' PINs. */
export function ApprovalSheet({ saleId, discount, onClose }: ApprovalSheetProps) {
  const t = useText(tillText);
  const shop = useShop();
  const { data, error: loadError, mutate } = useQuery(queries.listApprovers, {});
  const approvers = data?.items ?? [];
  const sole = approvers.length === 1 ? approvers[0] : undefined;
  const { control, submit, saving, error } = useApiForm({
    schema: discountApprovalInput,
    defaultValues: { approverId: '', pin: '' },
    toInput: ({ approverId, pin }) => ({
      id: saleId(),
      approverId: sole?.id ?? approverId,
      pin,
      discount,
    }),
    submit: (input) => shop.approveDiscount(input).then(onClose),
  });
  const primaryAction = {
    label: useText(commonText).confirm,
    loading: saving,
    disabled: approvers.length === 0,
    onPress: submit,
  };
  return (
    <Sheet visible title={t.approve} onClose={onClose} primaryAction={primaryAction}>
      <Text>{t.approvalOf(formatMoney(discount))}</Text>
      {!data && <Pending error={loadError} onRetry={mutate} />}
      {data && approvers.length === 0 && <Notice tone="warning" message={t.noApprovers} />}
      {approvers.length > 1 && (
        <SelectField
          control={control}
          name="approverId"
          label={t.approver}
          options={approvers.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {approvers.length > 0 && (
        <TextField
          control={control}
          name="pin"
          kind="pin"
          maxLength={6}
          autoFocus
          label={t.approverPin}
          helper={sole?.name}
          onSubmitEditing={submit}
        />
      )}
      {error && <Notice tone="error" message={error} />}
    </Sheet>
  );
}
