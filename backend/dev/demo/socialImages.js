import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { storeMediaFile } from './storeMediaFile.js';

export const TRAINING_CORNER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 280 200">
    <rect width="280" height="200" fill="#F3E7D9"/>
    <rect y="126" width="280" height="6" fill="#FBF6EF"/>
    <rect y="132" width="280" height="68" fill="#DCBE9B"/>
    <rect x="24" y="22" width="92" height="84" rx="4" fill="#FFF"/>
    <path d="M29 27h39v35H29zM72 27h39v35H72zM29 66h39v35H29zM72 66h39v35H72z" fill="#CFE4FA"/>
    <path d="M238 112c-14-24-8-50 4-68 8 22 6 46-4 68z" fill="#4F9D77"/>
    <path d="M236 112c-18-8-26-26-24-44 16 10 24 24 24 44zM240 112c2-20 12-34 28-42-2 20-12 34-28 42z" fill="#3F8765"/>
    <path d="M222 110h32l-5 34h-22z" fill="#C8744B"/>
    <path d="M40 148h158l34 36H16z" fill="#8A63F0"/>
    <rect x="16" y="184" width="216" height="3" fill="#6A42D6"/>
    <rect x="68" y="136" width="14" height="32" rx="4" fill="#FFF"/>
    <rect x="71" y="130" width="8" height="7" rx="2" fill="#35305F"/>
    <circle cx="162" cy="134" r="10" fill="none" stroke="#1565D8" stroke-width="6"/>
    <circle cx="162" cy="154" r="18" fill="#1F78EE"/>
    <circle cx="162" cy="155" r="7" fill="#8CC0FF"/>
</svg>`;

export const MEAL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200">
    <rect width="320" height="200" fill="#DAEBE2"/>
    <path d="M240 0h72l-20 200h-72z" fill="#F1F7F3"/>
    <circle cx="138" cy="104" r="76" fill="#C3D9CD"/>
    <circle cx="135" cy="100" r="76" fill="#FFF"/>
    <circle cx="135" cy="100" r="62" fill="#F3E6C8"/>
    <circle cx="118" cy="66" r="18" fill="#3C8F5F"/><circle cx="98" cy="90" r="18" fill="#55AE78"/>
    <circle cx="120" cy="90" r="14" fill="#49A06C"/>
    <path d="M142 70l14 34M154 64l14 36M166 64l13 32M178 72l9 22" stroke="#DA9655" stroke-width="9" stroke-linecap="round"/>
    <g fill="#F7B6A2" stroke="#E5533D" stroke-width="6">
        <circle cx="108" cy="128" r="6"/><circle cx="128" cy="122" r="6"/><circle cx="126" cy="143" r="6"/>
    </g>
    <ellipse cx="160" cy="132" rx="16" ry="13" fill="#FFF"/><circle cx="160" cy="132" r="7" fill="#F8B93B"/>
    <circle cx="32" cy="44" r="17" fill="#D8F0A0" stroke="#7DBE4C" stroke-width="4"/>
    <path d="M32 29v30M19 36l26 16M45 36L19 52" stroke="#FFF" stroke-width="1.5"/>
    <path d="M262 48l-3 26q8 12 18 2l3-26M271 49l-12 106" fill="none" stroke="#8D8AA8" stroke-width="4" stroke-linecap="round"/>
</svg>`;

/** Renders `svg` as a JPEG upload of `user`, and returns its media key. */
export const storeDrawing = async (context, user, svg) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'matside-drawing-'));
    const filePath = path.join(directory, 'drawing.jpg');
    try {
        await sharp(Buffer.from(svg), { density: 288 }).jpeg({ quality: 90 }).toFile(filePath);
        return (await storeMediaFile(context, user.id, filePath)).key;
    } finally {
        await rm(directory, { recursive: true });
    }
};
