import { ITEM_KINDS, type Category } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useRecords } from '../../data/records';
import { useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import { useEditing } from '../../hooks/useEditing';
import { useDelete } from '../../hooks/useDelete';
import RecordNotices from '../sync/RecordNotices';

function CategorySheet({ category }: { category?: Category }): ReactElement {
  const form = useWriteForm({
    initial: { name: category?.name ?? '', kind: category?.kind ?? 'part' },
    writes: ({ name, kind }, _typed, id) => [
      category
        ? { action: 'editCategory', input: { id: category.id, name, baseVersion: category.version } }
        : { action: 'createCategory', input: { id: id(), name, kind } },
    ],
  });
  return (
    <FormSheet
      title={t(category ? 'action.editCategory' : 'action.createCategory')}
      form={form}
      submitLabel={t('save')}
    >
      {category && <RecordNotices type="category" id={category.id} />}
      <Field label={t('field.name')} required {...form.field('name')} />
      {!category && (
        <Choices
          label={t('field.kind')}
          options={ITEM_KINDS}
          labelOf={(kind) => t(`kind.${kind}`)}
          {...form.field('kind')}
        />
      )}
    </FormSheet>
  );
}

export default function Categories(): ReactElement {
  const categories = useRecords('category');
  const { edit } = useEditing();
  const remove = useDelete();
  const renderRow = (category: Category): ReactElement => (
    <Row
      title={category.name}
      detail={t(`kind.${category.kind}`)}
      onPress={() => edit(<CategorySheet category={category} />)}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`${t('delete')} ${category.name}`}
          onPress={() => remove(t('delete'), category.name, { action: 'deleteCategory', input: { id: category.id } })}
        />
      }
    />
  );
  return (
    <Page
      title={t('categories')}
      body="list"
      footer={<Button label={t('action.createCategory')} onPress={() => edit(<CategorySheet />)} />}
    >
      <RecordList
        rows={categories}
        renderRow={renderRow}
        empty={<EmptyState icon="albums-outline" title={t('none')} />}
      />
    </Page>
  );
}
