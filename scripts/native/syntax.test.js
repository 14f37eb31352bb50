// A parser finds syntax errors only: types and names are unchecked until a compiler sees the code.
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { listFiles, readText } from './projectFiles.js';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks text that it skipped with ERROR, and a token that it had to invent with zero width. */
const listErrorLines = node => {
    const { start, end } = node.range();
    const isError = node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index);
    return isError ? [start.line + 1] : node.children().flatMap(listErrorLines);
};

const findSyntaxErrors = (language, source) => listErrorLines(parse(language, source).root());

test.each(listFiles('ios/Matside', '.swift'))('%s parses as Swift', filePath => {
    expect(findSyntaxErrors('swift', readText(filePath))).toEqual([]);
});

test.each(listFiles('android/app/src', '.kt'))('%s parses as Kotlin', filePath => {
    expect(findSyntaxErrors('kotlin', readText(filePath))).toEqual([]);
});

test.each([
    ['swift', 'func read() { print(1 }'],
    ['kotlin', 'fun read() { println(1 }'],
])('the %s check finds an unclosed parenthesis', (language, source) => {
    expect(findSyntaxErrors(language, source)).not.toEqual([]);
});

test.each([
    ...listFiles('android/app/src', '.xml'),
    ...listFiles('ios/Matside', '.storyboard', '.svg'),
    ...listFiles('ios/Matside.xcodeproj', '.xcscheme'),
])('%s is well-formed XML', filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
});
