import type { Phrase, Supplication, Timing } from "@/src/types/catalog";

import { createUtterance, PAUSE_MS, type UtterancePhrase } from "./audio/utterance";
import { mapCollectingErrors } from "./errors";
import { indexGlossary } from "./glossary";
import { capitalizeFirstLetter, transcribePhrase, transcribeWord } from "./phonology/transcription";
import { type Entry, readEntries } from "./sources/entries";
import { type Names, readNames, resolveSource } from "./sources/names";
import { FULL_STOP } from "./sources/phraseSchema";
import { readRecordings, type Recording } from "./sources/recordings";

type Voice =
  { kind: "synthetic"; utterance: UtterancePhrase[] } | { kind: "human"; recording: Recording };

export type CompiledEntry = { entry: Entry; voice: Voice; supplication: Supplication };

function selectVoice(entry: Entry, recording: Recording | undefined): Voice {
  if (recording) return { kind: "human", recording };
  const phonemes = entry.phrases.map(({ words }) => words.map(({ inPhrase }) => inPhrase));
  return { kind: "synthetic", utterance: createUtterance(phonemes) };
}

function getPhraseTiming(voice: Voice, phraseIndex: number): Timing {
  const timing =
    voice.kind === "human"
      ? voice.recording.timings[phraseIndex]
      : voice.utterance[phraseIndex]?.timing;
  if (!timing) throw new RangeError(`No timing for phraseIndex ${phraseIndex}`);
  return timing;
}

function endsSentence({ words }: { words: { punctuation: string }[] }): boolean {
  return words.at(-1)?.punctuation === FULL_STOP;
}

function compilePhrases(entry: Entry, voice: Voice): Phrase[] {
  const glossaryIndexes = indexGlossary(entry);
  const utterance = voice.kind === "synthetic" ? voice.utterance : [];

  return entry.phrases.map(({ words, fr }, phraseIndex) => {
    const previousPhrase = entry.phrases[phraseIndex - 1];
    const startsSentence = !previousPhrase || endsSentence(previousPhrase);
    const transliteration = transcribePhrase(words);
    return {
      words: words.map((word, wordIndex) => ({
        text_ar: word.text,
        punctuation: word.punctuation,
        transliteration: transcribeWord(word.isolated),
        gloss_fr: word.gloss,
        glossary_index: glossaryIndexes.get(word) ?? null,
        timing: utterance[phraseIndex]?.words[wordIndex]?.timing ?? null,
      })),
      translation_fr: fr,
      transliteration: startsSentence ? capitalizeFirstLetter(transliteration) : transliteration,
      timing: getPhraseTiming(voice, phraseIndex),
    };
  });
}

/** Every pause gets a punctuation mark, which explains the pausal form before it. */
function joinTransliterations(phrases: Phrase[]): string {
  return phrases
    .map((phrase) => phrase.transliteration + (endsSentence(phrase) ? "." : ","))
    .join(" ")
    .replace(/,$/, "");
}

function compileSupplication(entry: Entry, voice: Voice, names: Names): Supplication {
  const phrases = compilePhrases(entry, voice);
  const words = phrases.flatMap((phrase) => phrase.words);
  const audio = entry.explanation_audio;
  return {
    id: entry.id,
    order: entry.order,
    topic: entry.topic,
    title_ar: entry.title.ar,
    title_fr: entry.title.fr,
    text_ar: words.map((word) => word.text_ar + word.punctuation).join(" "),
    translation_fr: phrases.map((phrase) => phrase.translation_fr).join(" "),
    transliteration: joinTransliterations(phrases),
    explanation_ar: entry.explanation.ar,
    explanation_fr: entry.explanation.fr,
    glossary: entry.glossary.map(({ term, ar, fr }) => ({
      term_ar: term,
      note_ar: ar,
      note_fr: fr,
    })),
    phrases,
    source: resolveSource(entry, names),
    recitation_file: `${String(entry.id).padStart(3, "0")}.m4a`,
    recitation_ms: getPhraseTiming(voice, phrases.length - 1).end_ms + PAUSE_MS,
    reciter: voice.kind === "human" ? voice.recording.reciter : null,
    explanation_audio_url: audio?.url ?? null,
    explanation_audio_credit: audio
      ? { speaker_ar: audio.speaker.ar, speaker_fr: audio.speaker.fr, site: audio.site }
      : null,
  };
}

/** Derives the catalog from text files alone, so that it is the same on every machine. */
export function compileContent(rootDirectory: string): CompiledEntry[] {
  const names = readNames(rootDirectory);
  const entries = readEntries(rootDirectory);
  const recordings = readRecordings(rootDirectory, entries);
  return mapCollectingErrors(entries, (entry) => {
    const voice = selectVoice(entry, recordings.get(entry.id));
    return { entry, voice, supplication: compileSupplication(entry, voice, names) };
  });
}
