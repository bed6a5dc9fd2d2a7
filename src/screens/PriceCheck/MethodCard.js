import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

const STEPS = [
  {
    icon: 'home-search-outline',
    title: 'Sales in this project',
    detail: 'Recent ones of a similar size count most.',
  },
  {
    icon: 'tune-variant',
    title: 'Adjusted to this home',
    detail: 'For how the market has moved since, and for size and floor.',
  },
  {
    icon: 'arrow-expand-horizontal',
    title: 'A likely range',
    detail: 'About 8 in 10 homes sell inside it.',
  },
];

export const MethodCard = ({ style }) => (
  <Card title="How the estimate works" style={style}>
    <View>
      {STEPS.map(step => (
        <ListRow key={step.title} {...step} />
      ))}
    </View>
  </Card>
);
