// `npm run check:phone`: what can be checked of the iOS and Android builds without their native tools.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { OFFLINE_EXPO } from './offlineExpo.js';

const DECLARED_PERMISSION = /<uses-permission(?![^>]*"remove")[^>]*android\.permission\.(\w+)/g;

const scratch = mkdtempSync(join(tmpdir(), 'hopwise-build-'));
after(() => rmSync(scratch, { recursive: true }));

const expo = (...args) =>
    execFileSync('npx', ['expo', ...args], { env: { ...process.env, ...OFFLINE_EXPO, CI: '1' } });
const read = (pattern) => readFileSync(globSync(join(scratch, pattern))[0], 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, captured]) => captured).sort();

for (const platform of ['ios', 'android']) {
    describe(`the ${platform} bundle`, () => {
        before(() =>
            expo(
                'export',
                '--platform',
                platform,
                '--source-maps',
                '--output-dir',
                join(scratch, 'bundles', platform),
            ),
        );
        const sources = () => JSON.parse(read(`bundles/${platform}/**/*.map`)).sources;

        test("holds the phone's adapters", () => {
            assert.ok(sources().includes('/services/phone/adapters.js'));
        });

        test('holds nothing from dev/ or tests/', () => {
            assert.deepEqual(
                sources().filter((source) => /^\/(dev|tests)\//.test(source)),
                [],
            );
        });
    });
}

describe('the native projects', () => {
    before(() => {
        const project = join(scratch, 'project');
        for (const name of ['app.json', 'package.json', 'assets']) {
            cpSync(name, join(project, name), { recursive: true });
        }
        symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
        expo('prebuild', project, '--no-install');
    });
    const infoPlist = () => read('project/ios/Hopwise/Info.plist');
    const entitlements = () => read('project/ios/Hopwise/Hopwise.entitlements');
    const manifest = () => read('project/android/app/src/main/AndroidManifest.xml');

    test('iOS asks only for the camera, NFC and the local network', () => {
        assert.deepEqual(captures(infoPlist(), /<key>(\w+)UsageDescription</g), [
            'NFCReader',
            'NSCamera',
            'NSLocalNetwork',
        ]);
    });

    test("iOS gives each reason in the app's own words", () => {
        assert.deepEqual(captures(infoPlist(), /UsageDescription<\/key>\s*<string>(\w+)/g), [
            'Hopwise',
            'Hopwise',
            'Hopwise',
        ]);
    });

    test('iOS allows local networking', () => {
        assert.match(infoPlist(), /NSAllowsLocalNetworking<\/key>\s*<true/);
    });

    test('iOS can select Type 4 tags', () => {
        assert.match(infoPlist(), /select-identifiers<\/key>\s*<array>\s*<string>D2760000850101</);
    });

    test('iOS has the TAG entitlement without NDEF, which the App Store refuses', () => {
        assert.deepEqual(captures(entitlements(), /<string>(\w+)</g), ['TAG']);
    });

    test('Android allows ws:// in a release build', () => {
        assert.match(manifest(), /android:usesCleartextTraffic="true"/);
    });

    test('Android keeps the data out of backups', () => {
        assert.match(manifest(), /android:allowBackup="false"/);
    });

    // Declaring ACCESS_LOCAL_NETWORK below target SDK 37 would forfeit the access that comes without it.
    test('Android declares only the permissions in use', () => {
        assert.deepEqual(captures(manifest(), DECLARED_PERMISSION), ['CAMERA', 'INTERNET', 'NFC', 'VIBRATE']);
    });
});

// Gradle merges each library's own manifest into the app's, so the checks above do not see these.
test("the libraries' manifests add only permissions in use", () => {
    const { blockedPermissions } = JSON.parse(readFileSync('app.json', 'utf8')).expo.android;
    const added = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml')
        .flatMap((path) => captures(readFileSync(path, 'utf8'), DECLARED_PERMISSION))
        .filter((name) => !blockedPermissions.includes(`android.permission.${name}`));

    assert.deepEqual(
        new Set(added),
        new Set(['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CAMERA', 'INTERNET', 'NFC', 'VIBRATE']),
    );
});
