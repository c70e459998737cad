import { sortBy, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { covers, repeats } from '../../../domain/chores/away';
import { awaySpellsFrom } from '../../../domain/queries/chores';
import type { AwaySpell } from '../../../domain/records/chores';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmCall } from '../../components/ConfirmCall';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Intro } from '../../components/Intro';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { useToday } from '../../hooks/useClock';
import { useChildren } from '../../hooks/useFamily';
import { useLive } from '../../hooks/useLive';
import { formatDayWithYear, formatRelativeDay } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';
import { AWAY_ICONS } from './awayIcons';

function SpellRow({ spell }: { spell: AwaySpell }) {
  const { t } = useTranslation();
  const today = useToday();
  const [asking, setAsking] = useState(false);
  const child = useChildren().data?.find(({ id }) => id === spell.childId);
  const who = spell.childId
    ? child?.displayName ?? ''
    : t('chores.away.everyone');
  const title = `${who} · ${t(`chores.away.reasons.${spell.reason}`)}`;
  const dates = uniq([spell.firstDay, spell.lastDay])
    .map(day => formatRelativeDay(day, today))
    .join(' – ');
  const until = formatDayWithYear(spell.endsOn);
  return (
    <ListRow
      icon={AWAY_ICONS[spell.reason]}
      tone="cyan"
      title={title}
      description={
        repeats(spell) ? t('chores.away.repeating', { dates, until }) : dates
      }
      trailing={
        <IconButton
          icon="close"
          label={t('chores.away.end.open', { title })}
          onPress={() => setAsking(true)}
        />
      }
    >
      {covers(spell, today) && <Tag tone="cyan" label={t('chores.away.now')} />}
      {asking && (
        <ConfirmCall
          name="endAway"
          input={{ spellId: spell.id }}
          title={title}
          text={t('chores.away.end.text')}
          confirmLabel={t('chores.away.end.confirm')}
          cancelLabel={t('chores.away.end.keep')}
          onClose={() => setAsking(false)}
        />
      )}
    </ListRow>
  );
}

export default function AwayDaysScreen({
  route,
  navigation,
}: ScreenProps<'AwayDays'>) {
  const { t } = useTranslation();
  const spells = useLive(awaySpellsFrom(useToday()));
  const hint = t('chores.away.hint');
  const add = {
    label: t('chores.away.add'),
    onPress: () => navigation.navigate('AwayForm', route.params),
  };
  return (
    <Screen
      title={t('chores.away.title')}
      footer={spells.data?.length ? <Button {...add} /> : undefined}
    >
      <Loaded live={spells}>
        {all =>
          all.length === 0 ? (
            <EmptyState
              icon="bag-suitcase"
              tone="cyan"
              title={t('chores.away.empty')}
              hint={hint}
              action={add}
            />
          ) : (
            <>
              <Intro icon="bag-suitcase" tone="cyan" text={hint} />
              <Card variant="list">
                {sortBy(all, ['firstDay']).map(spell => (
                  <SpellRow key={spell.id} spell={spell} />
                ))}
              </Card>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
