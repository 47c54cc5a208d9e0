import { type Category, categoryInput, commands, foldText, matchesTerms, searchTerms } from '@pos/core';
import { useMemo, useState } from 'react';
import { useApiForm, useCall, useSaveNotice, useShopState, useTask } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { shellText } from '@/i18n/shell';
import { newId } from '@/platform/ids';
import {
  Button,
  ConfirmDialog,
  DataList,
  EmptyState,
  FormSheet,
  type Option,
  Screen,
  SearchField,
  TextField,
} from '@/ui';
import { RepriceButton } from './reprice-button';

/** The active ones, by name. */
export function useCategoryOptions(): Option<string>[] {
  const categories = useShopState((snapshot) => snapshot.categories);
  return useMemo(() => {
    const active = categories.values().filter((category) => category.active);
    return active
      .sort((a, b) => (foldText(a.name) < foldText(b.name) ? -1 : 1))
      .map(({ id, name }) => ({ value: id, label: name }));
  }, [categories]);
}

interface CategorySheetProps {
  category?: Pick<Category, 'id' | 'name'> | undefined;
  onSaved?(category: Category): void;
  onClose(): void;
}

export function CategorySheet({ category, onSaved, onClose }: CategorySheetProps) {
  const t = useText(productsText);
  const common = useText(commonText);
  const [call, removal] = [useCall(), useTask()];
  const [id] = useState(() => category?.id ?? newId());
  const [isRemoving, setIsRemoving] = useState(false);
  const { form, control, submit, saving, error } = useApiForm({
    schema: categoryInput,
    defaultValues: { name: category?.name ?? '' },
    toInput: ({ name }) => ({ id, name }),
    async submit(input) {
      const saved = await call(commands.saveCategory, input);
      onSaved?.(saved);
      onClose();
    },
  });
  const remove = (): Promise<void> =>
    call(commands.saveCategory, { id, name: category?.name ?? '', active: false })
      .then(onClose)
      .finally(() => setIsRemoving(false));
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={category ? t.category : t.newCategory}
      onClose={onClose}
      footer={useSaveNotice(error ?? removal.error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="name" autoFocus label={useText(termsText).name} onSubmitEditing={submit} />
      {category && <Button variant="danger" label={t.removeCategory} onPress={() => setIsRemoving(true)} />}
      <ConfirmDialog
        visible={isRemoving}
        danger
        title={t.removeCategory}
        message={t.removeCategoryHelp}
        confirmLabel={common.delete}
        loading={removal.isRunning}
        onConfirm={() => removal.run(remove)}
        onCancel={() => setIsRemoving(false)}
      />
    </FormSheet>
  );
}

export function CategoriesScreen() {
  const t = useText(productsText);
  const [common, terms] = [useText(commonText), useText(termsText)];
  const products = useShopState((snapshot) => snapshot.products);
  const [search, setSearch] = useState('');
  const [edited, setEdited] = useState<CategorySheetProps['category'] | 'new'>();
  const counts = useMemo(() => {
    const byCategory = new Map<string | null, number>();
    for (const { categoryId } of products.values()) byCategory.set(categoryId, (byCategory.get(categoryId) ?? 0) + 1);
    return byCategory;
  }, [products]);
  const countOf = ({ value }: Option<string>): string => t.count(counts.get(value) ?? 0);
  return (
    <Screen
      title={t.categories}
      back="/products"
      width="form"
      scroll={false}
      actions={<RepriceButton />}
      toolbar={<SearchField value={search} onChange={setSearch} />}
      primaryAction={{ label: t.newCategory, icon: 'plus', onPress: () => setEdited('new') }}
    >
      <DataList
        label={t.categories}
        items={useCategoryOptions().filter(({ label }) => matchesTerms(foldText(label), searchTerms(search)))}
        keyOf={({ value }) => value}
        onPress={({ value, label }) => setEdited({ id: value, name: label })}
        columns={[
          { title: terms.name, cell: ({ label }) => label },
          { title: useText(shellText).places.products, numeric: true, cell: countOf },
        ]}
        row={(option) => ({ title: option.label, subtitle: countOf(option) })}
        empty={
          search ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            <EmptyState icon="shape-outline" title={t.noCategories} message={t.noCategoriesHelp} />
          )
        }
      />
      {edited && (
        <CategorySheet category={edited === 'new' ? undefined : edited} onClose={() => setEdited(undefined)} />
      )}
    </Screen>
  );
}
