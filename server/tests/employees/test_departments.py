from tests.employees.requests import patch_employee, post_employee


def test_new_employee_gets_the_stored_spelling(admin_client, factory, site):
    factory.create_employee(site, department="Sales")

    response = post_employee(admin_client, site, number="S2", department="sales")

    assert response.json()["department"] == "Sales"


def test_edited_employee_gets_the_stored_spelling(admin_client, factory, site, employee):
    factory.create_employee(site, department="Sales")

    response = patch_employee(admin_client, employee, department="SALES")

    assert response.json()["department"] == "Sales"


def test_only_member_can_correct_the_spelling(admin_client, factory, site):
    employee = factory.create_employee(site, department="hr")

    assert patch_employee(admin_client, employee, department="HR").json()["department"] == "HR"
