import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardColumns } from '../../components/CardColumns';
import { ScreenLayout } from '../../components/ScreenLayout';
import { palette } from '../../constants/tokens';
import { INDEPENDENCE_NOTICE, LICENCE_NOTICE } from '../../domain/sourceNotice';
import { useLayout } from '../../hooks/useLayout';
import { DatasetCard } from './DatasetCard';
import { DefinitionList } from './DefinitionList';
import { METHOD_TOPICS } from './methodTopics';

const PUBLISHERS = [
  {
    term: 'Sales, leases and the official index',
    definition: 'Urban Redevelopment Authority (URA)',
  },
  {
    term: 'Units and completion years',
    definition: 'URA and the Building and Construction Authority',
  },
  {
    term: 'Postal codes and places',
    definition: 'Singapore Land Authority (OneMap) and URA',
  },
  {
    term: 'Stations and schools',
    definition: 'Land Transport Authority and Ministry of Education',
  },
];

export const DataAndMethodsScreen = () => {
  const { isPhone } = useLayout();
  return (
    <ScreenLayout title="About" subtitle={`Storeyline ${version}`} isScrollable>
      <CardColumns
        start={
          <>
            <DatasetCard />
            <Card title="Sources">
              <DefinitionList entries={PUBLISHERS} isStacked />
            </Card>
            <Card title="Licence">
              <AppText color={palette.textOnFill}>{LICENCE_NOTICE}</AppText>
              <AppText color={palette.textOnFill}>
                {INDEPENDENCE_NOTICE}
              </AppText>
            </Card>
          </>
        }
        end={METHOD_TOPICS.map(({ title, subtitle, entries }) => (
          <Card key={title} title={title} subtitle={subtitle}>
            <DefinitionList entries={entries} isStacked={isPhone} />
          </Card>
        ))}
      />
    </ScreenLayout>
  );
};
