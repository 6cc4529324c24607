import { buildTextElement } from './escapeHtml';
import { getMonth } from '../../../shared/lib/dates';
import { getRokuyo } from '../../almanac/lib/rokuyo';
import { listMilestones } from '../../childProfiles/lib/milestones';

export function buildRokuyoHtml(date, { showRokuyo, t }) {
  const rokuyo = showRokuyo && getRokuyo(date);
  if (!rokuyo) return '';
  const className = rokuyo === 'taian' ? 'accent' : 'muted';
  return buildTextElement('span', className, t(`almanac:rokuyo.${rokuyo}`));
}

export function buildMilestonesHtml(tag, date, { childProfiles, t }) {
  return listMilestones(childProfiles, getMonth(date), t)
    .filter((milestone) => milestone.date === date)
    .map(({ label }) => buildTextElement(tag, 'accent', label))
    .join('');
}
