import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  Field,
  FieldButton,
  IconTile,
  ListCard,
  ListRow,
  ScreenContent,
  Section,
  SelectSheet,
} from '../../../components';
import {formatNumber} from '../../../utils/format-number';

// No header is blank.
const NO_COLUMN_ID = '';

const ColumnField = observer(({flow, field}) => {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const {columns, missingFields} = flow.result;
  const label = t(`imports.fields.${field}`);
  const header = flow.columnMapping[field];
  const isMissing = !header && missingFields.includes(field);
  const choices = [
    {id: NO_COLUMN_ID, name: t('imports.noColumn')},
    ...columns.map(column => ({
      id: column.header,
      name: column.header,
      example:
        column.example && t('imports.example', {example: column.example}),
    })),
  ];
  const choice = choices.find(({id}) => id === (header ?? NO_COLUMN_ID));

  return (
    <Field
      label={label}
      hint={choice?.example || null}
      error={isMissing && t('imports.columnRequired')}>
      <FieldButton
        label={label}
        text={header}
        placeholder={t('imports.noColumn')}
        hasError={isMissing}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <SelectSheet
          title={label}
          items={choices}
          describeItem={({name, example}) => ({title: name, subtitle: example})}
          value={choice}
          onChange={({id}) => flow.mapColumn(field, id || null)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
});

export const ColumnsStep = observer(({flow}) => {
  const {t} = useTranslation();
  const {sheetNames, sheetName, headerRow, columnMapping} = flow.result;
  return (
    <ScreenContent>
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-table-outline" tone="success" />}
          title={flow.file.name}
          subtitle={t('imports.headerRow', {row: formatNumber(headerRow)})}
          action={
            <Button
              variant="link"
              title={t('imports.change')}
              onPress={() => flow.goBack()}
            />
          }
        />
      </ListCard>
      {sheetNames.length > 1 && (
        <Section title={t('imports.sheet')}>
          <Chips
            options={sheetNames.map(name => ({value: name, label: name}))}
            value={sheetName}
            onChange={name => flow.chooseSheet(name)}
          />
        </Section>
      )}
      <Card title={t('imports.columnsTitle')}>
        {Object.keys(columnMapping).map(field => (
          <ColumnField key={field} flow={flow} field={field} />
        ))}
      </Card>
    </ScreenContent>
  );
});
