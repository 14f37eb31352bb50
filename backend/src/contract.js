import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';

const CONTRACT_DIRECTORY = new URL('../openapi/', import.meta.url);
const RESOURCES_DIRECTORY = new URL('resources/', CONTRACT_DIRECTORY);

// The JSON round trip copies what YAML anchors share, because the validator modifies the document.
const readYaml = url => JSON.parse(JSON.stringify(parse(readFileSync(url, 'utf8'), { merge: true })));

const addUniqueEntries = (target, entries, fileName) => {
    for (const [name, value] of Object.entries(entries ?? {})) {
        if (name in target) {
            throw new Error(`${fileName} redefines "${name}"`);
        }
        target[name] = value;
    }
};

/** Merges the paths, schemas and snapshot properties of each resource file into the root document. */
export const loadContract = () => {
    const contract = readYaml(new URL('openapi.yaml', CONTRACT_DIRECTORY));
    const { schemas } = contract.components;
    for (const fileName of readdirSync(RESOURCES_DIRECTORY).sort()) {
        const resource = readYaml(new URL(fileName, RESOURCES_DIRECTORY));
        addUniqueEntries(contract.paths, resource.paths, fileName);
        addUniqueEntries(schemas, resource.schemas, fileName);
        addUniqueEntries(schemas.Snapshot.properties, resource.snapshotProperties, fileName);
    }
    for (const { operation } of listOperations(contract)) {
        operation.responses.default = { $ref: '#/components/responses/Problem' };
    }
    return contract;
};

export const listOperations = contract =>
    Object.entries(contract.paths).flatMap(([path, pathItem]) =>
        Object.entries(pathItem)
            .filter(([key]) => key !== 'parameters')
            .map(([method, operation]) => ({ path, method, operation })),
    );
