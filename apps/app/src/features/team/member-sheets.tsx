import { CODE_RULES, commands, invitationInput, type Member, memberChangeInput, ROLES, type Role } from '@pos/core';
import { useState } from 'react';
import { type Control, type FieldPath, useWatch } from 'react-hook-form';
import { refreshSession, useApiForm, useCall, useSaveNotice, useTask, useWorkplace } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { teamText } from '@/i18n/team';
import { Button, ConfirmDialog, FormSheet, Notice, SelectField, Text, TextField, toast } from '@/ui';

function RoleField<Form extends { role: Role }>({ control }: { control: Control<Form> }) {
  const [t, { roles }] = [useText(teamText), useText(termsText)];
  const name = 'role' as FieldPath<Form>;
  const chosen = useWatch({ control, name }) as Role;
  const options = ROLES.map((value) => ({ value, label: roles[value], description: t.roleHelp[value] }));
  return <SelectField control={control} name={name} label={t.role} options={options} helper={t.roleHelp[chosen]} />;
}

export function InviteSheet({ onClose }: { onClose(): void }) {
  const [t, terms, call] = [useText(teamText), useText(termsText), useCall()];
  const { form, control, submit, saving, error } = useApiForm({
    schema: invitationInput,
    defaultValues: { name: '', email: '', role: 'cashier' as Role },
    toInput: (values) => values,
    async submit(input) {
      toast(t.invited((await call(commands.inviteMember, input)).name));
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.inviteTitle}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.send, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="name" label={terms.name} autoComplete="off" autoFocus />
      <TextField
        control={control}
        name="email"
        kind="email"
        autoComplete="off"
        label={terms.email}
        helper={t.inviteHelp(CODE_RULES.invitationHours)}
        onSubmitEditing={submit}
      />
      <RoleField control={control} />
    </FormSheet>
  );
}

type MemberAction = 'cancel' | 'resetPin' | 'deactivate' | 'reactivate';

function actionsFor({ status, hasPin }: Member): MemberAction[] {
  if (status === 'invited') return ['cancel'];
  if (status === 'disabled') return ['reactivate'];
  return hasPin ? ['resetPin', 'deactivate'] : ['deactivate'];
}

export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const [t, common, call, task] = [useText(teamText), useText(commonText), useCall(), useTask()];
  const { id, name, email, status, invitationMail } = member;
  const isSelf = id === useWorkplace().session.user.id;
  const isInvited = status === 'invited';
  const [asked, setAsked] = useState<MemberAction>();
  function done(message = common.saved): void {
    if (isSelf) void refreshSession();
    toast(message);
    onClose();
  }
  const { form, control, submit, saving, error } = useApiForm({
    schema: memberChangeInput,
    defaultValues: { role: member.role },
    toInput: ({ role }) => ({ id, role }),
    submit: (input) => call(commands.changeMember, input).then(() => done()),
  });
  const { isDirty } = form.formState;
  const work: Record<MemberAction, () => Promise<unknown>> = {
    cancel: () => call(commands.cancelInvitation, { id }),
    resetPin: () => call(commands.resetPin, { id }),
    deactivate: () => call(commands.changeMember, { id, active: false }),
    reactivate: () => call(commands.changeMember, { id, role: form.getValues('role'), active: true }),
  };
  function perform(action: MemberAction): void {
    setAsked(undefined);
    void task.run(() => work[action]().then(() => done()));
  }
  const resend = (): void =>
    void task.run(async () => {
      await call(commands.inviteMember, { name, email, role: form.getValues('role') });
      done(t.invited(name));
    });
  const isOnItsWay = invitationMail === 'queued' || invitationMail === 'sent';
  return (
    <FormSheet
      visible
      isDirty={isDirty}
      title={name}
      onClose={onClose}
      footer={useSaveNotice(task.error ?? error)}
      primaryAction={{ label: common.save, loading: saving, disabled: !isDirty, onPress: submit }}
    >
      <Text color="onSurfaceVariant">{email}</Text>
      {isInvited && (
        <Notice tone={isOnItsWay ? 'info' : 'warning'} message={t.invitationMail[invitationMail ?? 'expired']} />
      )}
      {status === 'disabled' && <Notice tone="info" message={t.disabledHelp} />}
      <RoleField control={control} />
      {isSelf && isDirty && <Notice tone="warning" message={t.ownRole} />}
      {isInvited && <Button variant="secondary" label={t.resend} disabled={task.isRunning} onPress={resend} />}
      {actionsFor(member).map((action) => (
        <Button
          key={action}
          variant="secondary"
          label={t.actions[action]}
          disabled={task.isRunning}
          onPress={() => setAsked(action)}
        />
      ))}
      {asked && (
        <ConfirmDialog
          visible
          danger={asked === 'deactivate' || asked === 'cancel'}
          title={t.actions[asked]}
          message={t.questions[asked](name)}
          confirmLabel={t.actions[asked]}
          cancelLabel={common.back}
          onConfirm={() => perform(asked)}
          onCancel={() => setAsked(undefined)}
        />
      )}
    </FormSheet>
  );
}
