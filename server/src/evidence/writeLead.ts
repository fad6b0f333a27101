import * as z from 'zod';
import type { Finding, Output, Task, View } from '../agents/tool';
import type { Model } from '../model/model';
import { countTokens } from '../model/tokens';
import { Problem } from '../problem';
import { quoted, settleClaim, removeRepeatedClaims } from './claims';
import { numbered } from './excerpt';
import { labelsIn } from './labels';
import { inTurns } from './lists';
import { problemOf } from './problemOf';
import { claimReply } from './replies';
import { CLAIM_RULES, languageRule, questionLine, SOURCE_RULES } from './rules';
import type { Quote } from './sentences';
import { guessLanguage } from './text/language';
import { cardOf } from './tiles/card';
import { joinPieces } from './view';

interface LeadRequest {
  task: Task;
  language: string;
  outputs: Output[];
  model: Model;
}

type QuotedFinding = Finding & Quote;

const LEAD = {
  name: 'lead',
  instructions: `Several specialists worked on one question. From their findings, answer it as a whole in 1 to 3 claims, covering each part of the question. ${SOURCE_RULES}
${CLAIM_RULES}`,
  schema: z.object({ claims: z.array(claimReply).max(5) }),
  maxTokens: 350,
};

const FINDINGS_PER_OUTPUT = 5;
const MAX_CLAIMS = 5;
/** In characters. A longer lead is rendered as a list, which is easier to scan. */
const MAX_PARAGRAPH_LENGTH = 240;

function fitting(findings: QuotedFinding[], tokens: number): QuotedFinding[] {
  let used = 0;
  return findings.filter(({ text }) => {
    used += countTokens(numbered(text, findings.length));
    return used <= tokens;
  });
}

/**
 * A short card that answers the whole question from the steps' findings. Where
 * the model leaves a step out, or fails, that step's first finding stands in.
 */
export async function writeLead({
  task,
  language,
  outputs,
  model,
}: LeadRequest): Promise<View> {
  const groups = outputs.map(({ findings }) =>
    findings.slice(0, FINDINGS_PER_OUTPUT).map((finding): QuotedFinding => ({
      ...finding,
      language: guessLanguage(finding.text, language),
      headings: finding.citations.map(({ title }) => title),
    })),
  );
  const closing = `\n${questionLine(task)}\n${languageRule(language)}`;
  const fitted = fitting(
    inTurns(groups),
    model.room({ ...LEAD, input: closing }) - groups.length,
  );
  if (groups.flat().length === 0) {
    return { tiles: [] };
  }
  const shown = groups.map(group =>
    group.filter(each => fitted.includes(each)),
  );
  const sentences = shown.flat();
  const lists = shown.map(group =>
    group
      .map(each => numbered(each.text, sentences.indexOf(each) + 1))
      .join(''),
  );
  const [say, reply] = await Promise.all([
    labelsIn(language, model),
    model.ask({ ...LEAD, input: lists.join('\n') + closing }).catch(problemOf),
  ]);

  const replies = reply instanceof Problem ? [] : reply.claims;
  const written = replies.flatMap(claim =>
    settleClaim(claim, { sentences, language }),
  );
  const cited = written.flatMap(claim => claim.sentences);
  const leftOut = groups
    .filter(group => !group.some(finding => cited.includes(finding)))
    .flatMap(group => group.slice(0, 1).map(quoted));
  const findings = removeRepeatedClaims([...written, ...leftOut], language)
    .slice(0, MAX_CLAIMS)
    .map(claim => ({
      text: claim.text,
      citations: claim.sentences.flatMap(({ citations }) => citations),
    }));
  const textLength = findings.map(({ text }) => text).join(' ').length;
  const card = cardOf(findings, {
    key: 'lead',
    section: 'answer',
    tone: 'lead',
    title: say('lead'),
    asList: findings.length > 1 && textLength > MAX_PARAGRAPH_LENGTH,
  });
  const { tiles, citations } = joinPieces(card, []);
  return { tiles, citations };
}
