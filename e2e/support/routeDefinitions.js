import { readdirSync, readFileSync } from 'node:fs';
import { ADMIN_ROLES, ALL_ROLES, LEADER_ROLES } from '../../rules/roles.js';

const ROUTES_DIRECTORY = new URL('../../navigation/routes/', import.meta.url);
const ROLE_CONSTANTS = { ADMIN_ROLES, ALL_ROLES, LEADER_ROLES };

function parseRoles(expression = 'ALL_ROLES') {
  return ROLE_CONSTANTS[expression] ?? JSON.parse(expression.replaceAll("'", '"'));
}

function parseDefinition(source) {
  const readString = (key) => new RegExp(`\\b${key}: '(.*?)'`).exec(source)[1];
  return {
    path: readString('path'),
    title: readString('title'),
    roles: parseRoles(/\broles: (\w+|\[.*?\])/.exec(source)?.[1]),
  };
}

/**
 * The `{ path, title, roles }` of every signed-in route. Reads the source text, because the modules
 * import React Native. Throws on a definition that it cannot parse, so that none is left out.
 */
export function readRouteDefinitions() {
  return readdirSync(ROUTES_DIRECTORY).flatMap((fileName) => {
    const source = readFileSync(new URL(fileName, ROUTES_DIRECTORY), 'utf8');
    const definitions = source.split(/\bname: '/).slice(1);
    if (definitions.length !== [...source.matchAll(/\bcomponent:/g)].length)
      throw new Error(`${fileName}: each route definition must start with a literal name`);
    return definitions.map(parseDefinition);
  });
}
