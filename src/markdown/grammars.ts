import type { LanguageFn } from 'highlight.js';
import bash from 'highlight.js/lib/languages/bash';
import cpp from 'highlight.js/lib/languages/cpp';
import csharp from 'highlight.js/lib/languages/csharp';
import css from 'highlight.js/lib/languages/css';
import dockerfile from 'highlight.js/lib/languages/dockerfile';
import go from 'highlight.js/lib/languages/go';
import ini from 'highlight.js/lib/languages/ini';
import java from 'highlight.js/lib/languages/java';
import json from 'highlight.js/lib/languages/json';
import kotlin from 'highlight.js/lib/languages/kotlin';
import php from 'highlight.js/lib/languages/php';
import python from 'highlight.js/lib/languages/python';
import ruby from 'highlight.js/lib/languages/ruby';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import swift from 'highlight.js/lib/languages/swift';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';

interface Grammar {
  name: string;
  /** The other labels of a code fence that select this grammar. */
  aliases: string[];
  define: LanguageFn;
}

const GRAMMARS: Grammar[] = [
  { name: 'bash', aliases: ['sh', 'zsh', 'shell', 'console'], define: bash },
  { name: 'cpp', aliases: ['c', 'h', 'cc', 'c++', 'hpp'], define: cpp },
  { name: 'csharp', aliases: ['cs', 'c#'], define: csharp },
  { name: 'css', aliases: ['scss', 'less'], define: css },
  { name: 'dockerfile', aliases: ['docker'], define: dockerfile },
  { name: 'go', aliases: ['golang'], define: go },
  { name: 'ini', aliases: ['toml'], define: ini },
  { name: 'java', aliases: [], define: java },
  { name: 'json', aliases: ['jsonc', 'json5'], define: json },
  { name: 'kotlin', aliases: ['kt', 'kts'], define: kotlin },
  { name: 'php', aliases: [], define: php },
  { name: 'python', aliases: ['py'], define: python },
  { name: 'ruby', aliases: ['rb'], define: ruby },
  { name: 'rust', aliases: ['rs'], define: rust },
  { name: 'sql', aliases: [], define: sql },
  { name: 'swift', aliases: [], define: swift },
  {
    name: 'typescript',
    aliases: ['ts', 'tsx', 'javascript', 'js', 'jsx', 'mjs', 'cjs'],
    define: typescript,
  },
  { name: 'xml', aliases: ['html', 'svg', 'vue'], define: xml },
  { name: 'yaml', aliases: ['yml'], define: yaml },
];

export function findGrammar(language: string): Grammar | undefined {
  return GRAMMARS.find(({ name, aliases }) => name === language || aliases.includes(language));
}
