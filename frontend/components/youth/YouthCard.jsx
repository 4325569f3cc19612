import { Card } from '../ui';
import { ContactActions } from './ContactActions';
import { YouthSummary } from './YouthSummary';

export function YouthCard({ youth, ...link }) {
  return (
    <Card
      href={`/youth/${youth.id}`}
      footer={<ContactActions key={youth.id} youth={youth} />}
      {...link}
    >
      <YouthSummary youth={youth} />
    </Card>
  );
}
